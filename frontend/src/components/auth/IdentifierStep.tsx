import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeFlow } from '../../hooks/auth/useCodeFlow';
import { Button, FormField, Text } from '../kit';

export function IdentifierStep({ flow, intro }: { flow: CodeFlow; intro: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text colour="muted">{intro}</Text>
      <FormField
        control={flow.identifierControl}
        name="identifier"
        label={t(`auth.${flow.accepted}.label`)}
        placeholder={t(flow.accepted === 'email' ? 'auth.emailExample' : 'auth.phoneExample')}
        inputMode={flow.accepted === 'phone' ? 'tel' : 'email'}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={flow.send}
      />
      <Button label={t('auth.sendCode')} busy={flow.sending} onPress={flow.send} />
    </>
  );
}
