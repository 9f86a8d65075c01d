import { CODE_MINUTES } from '@chageun/domain/contracts/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CodeFlow } from '../../hooks/auth/useCodeFlow';
import { Button, FormField, Text } from '../kit';

export function CodeStep({ flow, submitLabel }: { flow: CodeFlow; submitLabel: string }): ReactElement {
  const { t } = useTranslation();
  const waiting = flow.secondsToResend > 0;
  return (
    <>
      <Text colour="muted">{t('auth.codeSent', { recipient: flow.sentTo, minutes: CODE_MINUTES })}</Text>
      <FormField
        large
        autoFocus
        selectTextOnFocus
        control={flow.codeControl}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ letterSpacing: 6 }}
        onChangeText={flow.codeTyped}
        onSubmitEditing={flow.check}
      />
      <Button label={submitLabel} busy={flow.checking} onPress={flow.check} />
      <View className="flex-row gap-2">
        <Button small fill kind="text" label={t('auth.startOver')} onPress={flow.startOver} />
        <Button
          small
          fill
          kind="text"
          disabled={waiting}
          busy={flow.sending}
          label={waiting ? t('auth.resendIn', { seconds: flow.secondsToResend }) : t('auth.resend')}
          onPress={flow.send}
        />
      </View>
    </>
  );
}
