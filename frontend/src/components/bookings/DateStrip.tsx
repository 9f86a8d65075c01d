import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { formatDate } from '../../utils/dates';
import { Text, Touchable } from '../kit';

export interface StripDay {
  date: string;
  /** Stands under the day's number, in place of its month. */
  note?: string;
  disabled?: boolean;
}

interface DateStripProps {
  days: readonly StripDay[];
  value: string;
  onChange: (date: string) => void;
}

const DAY_WIDTH = 54;
const GAP = 6;

export function DateStrip({ days, value, onChange }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const strip = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const width = DAY_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const chosenAt = days.findIndex(({ date }) => date === value);

  useEffect(() => {
    if (stripWidth > 0)
      strip.current?.scrollTo({ x: Math.max(0, chosenAt * (width + GAP) - (stripWidth - width) / 2) });
  }, [chosenAt, stripWidth, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={t('bookings.date')} style={styles.days}>
        {days.map(({ date, note, disabled }) => {
          const chosen = date === value;
          const faint = chosen ? 'onTertiary' : 'muted';
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={chosen}
              aria-label={[formatDate(date, 'dayWithWeekday'), note].filter(Boolean).join(', ')}
              disabled={disabled}
              onPress={() => onChange(date)}
              style={[
                styles.day,
                { width, backgroundColor: palette[chosen ? 'tertiary' : 'card'] },
                disabled && styles.disabled,
              ]}
            >
              <Text variant="caption" colour={faint}>
                {formatDate(date, 'weekday')}
              </Text>
              <Text variant="title" colour={chosen ? 'onTertiary' : 'text'}>
                {Number(date.slice(-2))}
              </Text>
              <Text variant="caption" colour={faint} numberOfLines={1}>
                {note ?? formatDate(date, 'month')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { flexDirection: 'row', gap: GAP },
  day: { alignItems: 'center', paddingVertical: 8, borderRadius: RADIUS.row },
  disabled: { opacity: 0.45 },
});
