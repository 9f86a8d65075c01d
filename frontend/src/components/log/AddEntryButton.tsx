import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, FloatingButton } from '../kit';

const WAYS = [
  { way: 'scan', icon: 'line-scan', pathname: '/scan' },
  { way: 'manual', icon: 'pencil-outline', pathname: '/expense' },
  { way: 'odometer', icon: 'speedometer', pathname: '/odometer-reading' },
] as const;

export function AddEntryButton({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const actions = WAYS.map(({ way, icon, pathname }) => ({
    icon,
    label: t(`log.add.${way}`),
    detail: t(`log.add.${way}Detail`),
    onPress: () => router.push({ pathname, params: { vehicleId } }),
  }));
  return (
    <>
      <FloatingButton label={t('log.add.title')} onPress={() => setOpen(true)} />
      <ActionSheet title={t('log.add.title')} open={open} onClose={() => setOpen(false)} actions={actions} />
    </>
  );
}
