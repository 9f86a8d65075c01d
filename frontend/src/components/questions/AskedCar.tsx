import { carName } from '@chageun/domain/rules/car-names';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarChoice } from '../../hooks/questions/useAskableCars';
import type { AskFormState } from '../../hooks/questions/useAskForm';
import { useLocale } from '../../i18n';
import { dotted, formatKm } from '../../utils/format';
import { CarChooser } from '../garage/CarChooser';
import { Button, Card, Icon, ListRow, Loaded, Sheet, ToggleRow } from '../kit';
import { CarFacts } from './CarFacts';

/** The car that a question is about. It opens on exactly what will be sent. */
export function AskedCar({ choice, form }: { choice: CarChoice; form: AskFormState }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  const { vehicle, vehicles } = choice;
  const { preview, edit } = form;
  const { includeHistory } = form.draft;

  function whatIsSent(): string {
    const count = preview.data?.recentWork?.length;
    if (!includeHistory || count === 0) return t('questions.sent.specsOnly');
    return count ? t('questions.sent.withWork', { count }) : t('questions.sent.withHistory');
  }

  function choose(vehicleId: string): void {
    choice.choose(vehicleId);
    edit({ vehicleId });
  }

  return (
    <>
      <Card onPress={() => setOpen(true)} style={{ paddingHorizontal: 12, paddingVertical: 0 }}>
        <ListRow
          flush
          icon={vehicle.fuelType === 'electric' ? 'car-electric-outline' : 'car-outline'}
          title={dotted(carName(vehicle, locale), preview.data && formatKm(preview.data.mileageKm))}
          detail={whatIsSent()}
          trailing={<Icon name="chevron-down" colour="text" />}
        />
      </Card>
      <Sheet
        title={t('questions.sent.title')}
        open={open}
        onClose={() => setOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
      >
        {vehicles.length > 1 && <CarChooser vehicles={vehicles} value={vehicle.id} onChange={choose} />}
        <ToggleRow
          flush
          title={t('questions.sent.includeHistory')}
          detail={t('questions.sent.withheld')}
          value={includeHistory}
          onChange={(included) => edit({ includeHistory: included })}
        />
        <Loaded query={preview} skeleton={[320]}>
          {(context) => <CarFacts context={includeHistory ? context : { ...context, recentWork: null }} />}
        </Loaded>
      </Sheet>
    </>
  );
}
