import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { intervalsOf, periodOf, periodsUpTo, stepPeriod } from '@chageun/domain/rules/periods';
import type { PeriodControl } from '../../hooks/spending/usePeriod';
import { formatDate } from '../../utils/dates';
import { Calendar, IconButton, Text, TileGrid } from '../kit';

interface PeriodJumpProps {
  control: PeriodControl;
  onChoose: (date: string) => void;
}

const YEARS_A_ROW = 3;

function MonthTiles({ control: { period, latest }, onChoose }: PeriodJumpProps): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(() => periodOf('year', period.start));
  const tiles = intervalsOf(year).map(({ start }) => ({
    value: start,
    label: formatDate(start, 'month'),
    disabled: start > latest,
  }));
  return (
    <>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('spending.previous.year')}
          onPress={() => setYear(stepPeriod(year, -1))}
        />
        <Text aria-live="polite" variant="subtitle" align="center" fill>
          {formatDate(year.start, 'year')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('spending.next.year')}
          disabled={year.end >= latest}
          onPress={() => setYear(stepPeriod(year, 1))}
        />
      </View>
      <TileGrid
        label={t('spending.jump.month')}
        tiles={tiles}
        columns={4}
        chosen={period.start}
        onChoose={onChoose}
      />
    </>
  );
}

function YearTiles({ control: { period, earliest, latest }, onChoose }: PeriodJumpProps): ReactElement {
  const { t } = useTranslation();
  const logged = Number(latest.slice(0, 4)) - Number(earliest.slice(0, 4)) + 1;
  const years = periodsUpTo(periodOf('year', latest), Math.ceil(logged / YEARS_A_ROW) * YEARS_A_ROW);
  const tiles = years.map(({ start }) => ({ value: start, label: formatDate(start, 'year') }));
  return (
    <TileGrid
      label={t('spending.jump.year')}
      tiles={tiles}
      columns={YEARS_A_ROW}
      chosen={period.start}
      onChoose={onChoose}
    />
  );
}

/** Chooses any period of the unit on show. */
export function PeriodJump(props: PeriodJumpProps): ReactElement {
  const { period, link, latest } = props.control;
  if (period.unit === 'week') return <Calendar value={link.date} latest={latest} onChange={props.onChoose} />;
  return period.unit === 'month' ? <MonthTiles {...props} /> : <YearTiles {...props} />;
}
