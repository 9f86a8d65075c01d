import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CarGate } from '../components/expense/EntryGate';
import { ScanFlow } from '../components/scan/ScanFlow';
import { useEntryScreen } from '../hooks/expense/useEntryScreen';

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CarGate title={t('scan.title')} screen={useEntryScreen()}>
      {(vehicle) => <ScanFlow vehicle={vehicle} />}
    </CarGate>
  );
}
