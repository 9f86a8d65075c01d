import { serviceItemName } from '@chageun/domain/rules/service-match';
import { groupDigits } from '@chageun/domain/rules/typed-number';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLastDoneForm, type LastDoneSubject } from '../../hooks/maintenance/useLastDoneForm';
import { useLocale } from '../../i18n';
import { failureText } from '../../i18n/failureText';
import { fieldErrorText } from '../../i18n/validationText';
import { today } from '../../utils/dates';
import { Button, Chip, ChipRow, DateField, FormField, Notice, Sheet, Text } from '../kit';

const MONTHS_AGO = [1, 3, 6, 12];

export function LastDoneSheet(subject: LastDoneSubject): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control, saving, failure, save, close } = useLastDoneForm(subject);
  const {
    field: { value: date, onChange: setDate },
    fieldState,
  } = useController({ control, name: 'date' });
  return (
    <Sheet
      open
      title={t('maintenance.mark.title')}
      onClose={close}
      footer={<Button label={t('common.save')} busy={saving} onPress={save} />}
    >
      <Text colour="muted">
        {t('maintenance.mark.hint', { item: serviceItemName(subject.item, locale) })}
      </Text>
      <ChipRow>
        {MONTHS_AGO.map((count) => {
          const then = dayjs().subtract(count, 'month').format('YYYY-MM-DD');
          return (
            <Chip
              key={count}
              label={t('maintenance.mark.monthsAgo', { months: t('maintenance.months', { count }) })}
              chosen={date === then}
              onPress={() => setDate(then)}
            />
          );
        })}
      </ChipRow>
      <DateField
        label={t('maintenance.mark.date')}
        value={date}
        onChange={setDate}
        latest={today()}
        error={fieldErrorText(fieldState.error?.message)}
      />
      <FormField
        control={control}
        name="km"
        label={t('maintenance.mark.km')}
        hint={t('maintenance.mark.kmHint')}
        suffix="km"
        inputMode="numeric"
        tidy={groupDigits}
        onSubmitEditing={save}
      />
      {failure && <Notice tone="error" message={failureText(failure)} />}
    </Sheet>
  );
}
