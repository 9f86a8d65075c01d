import { holdsDate, PERIOD_UNITS } from '@chageun/domain/rules/periods';
import type { Breakdown } from '@chageun/domain/rules/spending';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PeriodControl } from '../../hooks/spending/usePeriod';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { formatWon } from '../../utils/format';
import { changeWords, intervalTitle } from '../../utils/periodWords';
import { Button, Icon, IconButton, Pill, Segmented, Sheet, Text, Touchable } from '../kit';
import { PeriodJump } from './PeriodJump';

const CHANGE_ICON = { more: 'arrow-up', less: 'arrow-down', same: undefined } as const;

// The most characters that fit beside "Today" on the narrowest phone.
const LONGEST_LARGE_TOTAL = 10;

/** The period switch and stepper. The period's name opens a jump to any other. */
export function PeriodStepper({ control }: { control: PeriodControl }): ReactElement {
  const { t } = useTranslation();
  const [jumping, setJumping] = useState(false);
  const { period, today, latest, show, step } = control;
  const { unit } = period;
  const jumpTo = (date: string): void => {
    setJumping(false);
    show(unit, date);
  };
  return (
    <View className="gap-0.5">
      <Segmented
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`spending.unit.${value}`) }))}
        value={unit}
        onChange={show}
      />
      <View className="-mx-2.5 flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          colour="text"
          label={t(`spending.previous.${unit}`)}
          onPress={() => step(-1)}
        />
        <Touchable
          aria-label={`${intervalTitle(period)}, ${t(`spending.jump.${unit}`)}`}
          onPress={() => setJumping(true)}
          style={styles.title}
        >
          <Text variant="subtitle" align="center" style={styles.titleWords}>
            {intervalTitle(period)}
          </Text>
          <Icon name="menu-down" size={20} colour="muted" />
        </Touchable>
        <IconButton
          icon="chevron-right"
          colour="text"
          label={t(`spending.next.${unit}`)}
          disabled={period.end >= latest}
          onPress={() => step(1)}
        />
      </View>
      <Sheet
        title={t(`spending.jump.${unit}`)}
        open={jumping}
        onClose={() => setJumping(false)}
        footer={
          <Button
            kind="tonal"
            icon="calendar-today"
            label={t('common.today')}
            onPress={() => jumpTo(today)}
          />
        }
      >
        <PeriodJump control={control} onChoose={jumpTo} />
      </Sheet>
    </View>
  );
}

/** The stepper, with the period's total and how it compares. */
export function PeriodHeading({
  control,
  breakdown,
}: {
  control: PeriodControl;
  breakdown: Breakdown;
}): ReactElement {
  const { t } = useTranslation();
  const { period, today, show } = control;
  const total = formatWon(breakdown.totalKrw);
  const { direction, sentence } = changeWords(period, breakdown);
  return (
    <View>
      <PeriodStepper control={control} />
      <View className="-mx-3 -mt-1 flex-row items-center">
        <View style={styles.today} />
        <Text
          testID="period-total"
          aria-live="polite"
          variant="figure"
          align="center"
          fill
          numberOfLines={1}
          adjustsFontSizeToFit
          style={total.length > LONGEST_LARGE_TOTAL && styles.longTotal}
        >
          {total}
        </Text>
        {holdsDate(period, today) ? (
          <View style={styles.today} />
        ) : (
          <Touchable onPress={() => show(period.unit, today)} style={styles.today}>
            <Text variant="smallStrong" colour="primary" maxFontSizeMultiplier={1.1}>
              {t('common.today')}
            </Text>
          </Touchable>
        )}
      </View>
      <View className="items-center">
        <Pill
          label={sentence}
          icon={CHANGE_ICON[direction]}
          tone={direction === 'same' ? 'neutral' : 'info'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.control,
  },
  titleWords: { flexShrink: 1 },
  longTotal: { fontSize: 25 },
  today: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
