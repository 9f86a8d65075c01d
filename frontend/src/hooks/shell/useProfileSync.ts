import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ownRecordQuery, updateProfile } from '../../data/auth';
import { usePreferences } from '../../stores/preferences';
import { useUser } from '../common/useUser';

/** Keeps the account's record fresh, and tells the server which language to write notifications in. */
export function useProfileSync(): void {
  const { dataUpdatedAt } = useQuery({ ...ownRecordQuery, refetchOnReconnect: 'always' });
  const known = useUser().locale;
  const locale = usePreferences((preferences) => preferences.locale);
  useEffect(() => {
    // A failure is tried again after the next refresh of the record.
    if (dataUpdatedAt && locale !== known) updateProfile({ locale }).catch(() => undefined);
  }, [dataUpdatedAt, locale, known]);
}
