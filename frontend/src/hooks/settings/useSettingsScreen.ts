import type { User } from '@chageun/domain/contracts/auth';
import type { Locale } from '@chageun/domain/contracts/common';
import type { IdentifierKind } from '@chageun/domain/rules/identifier';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { signInMethodsQuery } from '../../data/auth';
import { toast } from '../../stores/feedback';
import { setPreferences, usePreferences, type Appearance } from '../../stores/preferences';
import { shownIdentifier } from '../../utils/identifiers';
import { useUser } from '../common/useUser';
import { useSignOut, type Errand } from './useSignOut';

interface SettingsScreen {
  user: User;
  identifiers: { kind: IdentifierKind; shown: string | null }[];
  locale: Locale;
  appearance: Appearance;
  chooseLocale: (locale: Locale) => void;
  chooseAppearance: (appearance: Appearance) => void;
  signOut: Errand;
  signOutEverywhere: Errand;
  version: string;
}

export function useSettingsScreen(): SettingsScreen {
  const user = useUser();
  const smsOffered = useQuery(signInMethodsQuery).data?.sms === true;
  const kinds: IdentifierKind[] = smsOffered || user.phone ? ['email', 'phone'] : ['email'];
  return {
    user,
    identifiers: kinds.map((kind) => ({ kind, shown: shownIdentifier(user, kind) })),
    ...usePreferences(),
    chooseLocale: (locale) => void setPreferences({ locale }).catch(toast.failure),
    chooseAppearance: (appearance) => void setPreferences({ appearance }).catch(toast.failure),
    signOut: useSignOut('here'),
    signOutEverywhere: useSignOut('everywhere'),
    version: Constants.expoConfig?.version ?? '',
  };
}
