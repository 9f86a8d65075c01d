import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/feedback';

/** Asks before a screen with unsaved typing is left. Call the returned function before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (allowed.current) return navigation.dispatch(data.action);
    void confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.discard'),
      cancelLabel: t('common.leave.stay'),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
  return useCallback(() => {
    allowed.current = true;
  }, []);
}
