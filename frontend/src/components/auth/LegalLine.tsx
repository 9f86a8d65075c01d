import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Text } from '../kit';

const UNDERLINED = { textDecorationLine: 'underline' } as const;

export function LegalLine(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" colour="muted" align="center">
      <Trans
        t={t}
        i18nKey="auth.agreement"
        components={{
          terms: <Link href="/legal/terms" style={UNDERLINED} />,
          privacy: <Link href="/legal/privacy" style={UNDERLINED} />,
        }}
      />
    </Text>
  );
}
