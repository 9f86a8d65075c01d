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
        label={t(flow.smsOffered ? 'auth.phoneOrEmail' : 'auth.email')}
        placeholder={t(flow.smsOffered ? 'auth.phoneExample' : 'auth.emailExample')}
        inputMode="email"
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
