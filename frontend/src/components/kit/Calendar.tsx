import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { formatDate, today } from '../../utils/dates';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CalendarProps {
  /** A calendar date, or '' for none. */
  value: string;
  onChange: (date: string) => void;
  earliest?: string;
  latest?: string;
}

// Always six weeks, so that the arrows stay under the thumb from month to month.
const CELLS = 42;

export function Calendar({
  value,
  onChange,
  earliest = '1900-01-01',
  latest = '2999-12-31',
}: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [month, setMonth] = useState(() => dayjs(value || today()).startOf('month'));
  const first = dayjs(earliest).startOf('month');
  const last = dayjs(latest).startOf('month');
  const days = Array.from({ length: CELLS }, (_, cell) => month.add(cell - month.day(), 'day'));
  const step = (months: number): { onPress: () => void; disabled: boolean } => {
    const wanted = month.add(months, 'month');
    const reached = wanted.isBefore(first) ? first : wanted.isAfter(last) ? last : wanted;
    return { onPress: () => setMonth(reached), disabled: reached.isSame(month) };
  };
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <IconButton icon="chevron-double-left" label={t('common.calendar.previousYear')} {...step(-12)} />
        <IconButton icon="chevron-left" label={t('common.calendar.previousMonth')} {...step(-1)} />
        <Text aria-live="polite" variant="subtitle" align="center" fill>
          {formatDate(month, 'monthOfYear')}
        </Text>
        <IconButton icon="chevron-right" label={t('common.calendar.nextMonth')} {...step(1)} />
        <IconButton icon="chevron-double-right" label={t('common.calendar.nextYear')} {...step(12)} />
      </View>
      <View aria-hidden className="flex-row">
        {days.slice(0, 7).map((day) => (
          <Text key={day.day()} variant="caption" colour="muted" align="center" fill>
            {formatDate(day, 'weekday')}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {days.map((day) => {
          const date = day.format('YYYY-MM-DD');
          if (!day.isSame(month, 'month')) return <View key={date} style={styles.day} />;
          const chosen = date === value;
          const closed = date < earliest || date > latest;
          return (
            <Touchable
              key={date}
              aria-label={formatDate(date)}
              disabled={closed}
              onPress={() => onChange(date)}
              style={[
                styles.day,
                date === today() && { backgroundColor: palette.secondaryContainer },
                chosen && { backgroundColor: palette.tertiary },
              ]}
            >
              <Text
                variant={chosen ? 'strong' : 'body'}
                colour={chosen ? 'onTertiary' : closed ? 'hairline' : 'text'}
              >
                {day.date()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '14.28%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
});
