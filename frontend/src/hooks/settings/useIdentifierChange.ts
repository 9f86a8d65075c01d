import type { IdentifierKind } from '@chageun/domain/rules/identifier';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { setIdentifier } from '../../data/account';
import { toast } from '../../stores/feedback';
import { shownIdentifier } from '../../utils/identifiers';
import { goBack } from '../../utils/navigation';
import { useCodeFlow, type CodeFlow } from '../auth/useCodeFlow';
import { useUser } from '../common/useUser';

interface IdentifierChange {
  kind: IdentifierKind;
  current: string | null;
  flow: CodeFlow;
}

export function useIdentifierChange(): IdentifierChange {
  const { t } = useTranslation();
  const kind = useLocalSearchParams().kind === 'phone' ? 'phone' : 'email';
  const flow = useCodeFlow(async (identifier, code) => {
    await setIdentifier(identifier, code);
    toast.success(t(`settings.identifier.${kind}.saved`));
    goBack('/settings');
  }, kind);
  return { kind, current: shownIdentifier(useUser(), kind), flow };
}
