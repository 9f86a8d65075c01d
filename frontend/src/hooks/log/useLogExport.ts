import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import { logAsCsv, type CsvWords } from '@chageun/domain/rules/csv';
import { useState } from 'react';
import { syncLog, useLogSnapshot } from '../../data/log/accountLog';
import { NO_ENTRIES } from '../../data/log/carIndex';
import { device } from '../../device';
import { currentLocale, i18n } from '../../i18n';
import { toast } from '../../stores/feedback';
import { today } from '../../utils/dates';

interface LogExport {
  /** Says for itself how it went. */
  exportLog: (vehicles: readonly Vehicle[]) => Promise<void>;
  exporting: boolean;
}

const WORDS: CsvWords = {
  heading: (column) => i18n.t(`log.export.heading.${column}`),
  category: (category) => i18n.t(`log.category.${category}`),
  yesOrNo: (answer) => i18n.t(answer ? 'log.export.yes' : 'log.export.no'),
};

async function shareCsv(vehicles: readonly Vehicle[]): Promise<void> {
  await syncLog();
  const { complete, failure, cars } = useLogSnapshot.getState();
  if (!complete) return toast.failure(failure);
  const logs = vehicles.map((vehicle) => {
    const { expenses, readings } = cars.get(vehicle.id) ?? NO_ENTRIES;
    return {
      name: carName(vehicle, currentLocale()),
      plate: vehicle.plate,
      entries: [...expenses, ...readings],
    };
  });
  if (logs.every(({ entries }) => entries.length === 0)) return toast.info(i18n.t('log.export.empty'));
  const file = { name: `chageun-log-${today()}.csv`, mimeType: 'text/csv', text: logAsCsv(logs, WORDS) };
  if ((await device().sharing.shareFile(file)) === 'downloaded')
    toast.success(i18n.t('log.export.downloaded'));
}

export function useLogExport(): LogExport {
  const [exporting, setExporting] = useState(false);
  const exportLog = async (vehicles: readonly Vehicle[]): Promise<void> => {
    setExporting(true);
    await shareCsv(vehicles).catch(toast.failure);
    setExporting(false);
  };
  return { exportLog, exporting };
}
