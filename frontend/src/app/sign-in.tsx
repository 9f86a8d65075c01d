import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../components/auth/CodeStep';
import { EntranceSheet } from '../components/auth/EntranceSheet';
import { IdentifierStep } from '../components/auth/IdentifierStep';
import { LegalLine } from '../components/auth/LegalLine';
import { useCodeFlow } from '../hooks/auth/useCodeFlow';
import { useOptionalUser } from '../hooks/common/useUser';
import { wantedAddress } from '../stores/arrival';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useCodeFlow();
  if (useOptionalUser()) return <Redirect href={wantedAddress()} />;
  return (
    <EntranceSheet title={t(flow.sentTo ? 'auth.codeTitle' : 'auth.title')}>
      {flow.sentTo ? (
        <CodeStep flow={flow} submitLabel={t('auth.signIn')} />
      ) : (
        <IdentifierStep flow={flow} intro={t('auth.intro')} />
      )}
      {!flow.sentTo && <LegalLine />}
    </EntranceSheet>
  );
}
