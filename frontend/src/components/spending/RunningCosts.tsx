import { UNIT_OF_CATEGORY } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { kmPerUnit, type Stretch } from '@chageun/domain/rules/efficiency';
import type { EnergyCategory } from '@chageun/domain/rules/expense';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRunningCosts, type RunningCost } from '../../hooks/spending/useRunningCosts';
import { usePalette } from '../../theme/usePalette';
import { formatDate } from '../../utils/dates';
import { formatEfficiency } from '../../utils/efficiencyWords';
import { dotted, formatKm, formatNumber } from '../../utils/format';
import { SyncNotices } from '../log/SyncNotices';
import { Button, Card, Divider, Notice, Pill, Text } from '../kit';
import { PeriodStepper } from './PeriodHeading';
import { TrendLine } from './TrendLine';

const FILLS_AT_FIRST = 5;
const FILLS_A_STEP = 20;

function Fills({
  energy,
  stretches,
}: {
  energy: EnergyCategory;
  stretches: readonly Stretch[];
}): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FILLS_AT_FIRST);
  return (
    <>
      <Divider />
      <Text role="heading" variant="smallStrong" colour="muted">
        {t(`spending.driving.fills.${energy}`)}
      </Text>
      {stretches.slice(0, shown).map((stretch) => (
        <View key={stretch.id} className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <Text variant="small" style={{ minWidth: 60 }}>
              {formatDate(stretch.date, 'day')}
            </Text>
            <Text variant="small" colour="muted" style={{ minWidth: 125 }}>
              {dotted(
                formatKm(stretch.km),
                `${formatNumber(stretch.quantity, 1)} ${UNIT_OF_CATEGORY[energy]}`,
              )}
            </Text>
          </View>
          <Text variant="smallStrong">{formatEfficiency(kmPerUnit([stretch]), energy, 2)}</Text>
        </View>
      ))}
      {stretches.length > shown && (
        <Button
          small
          kind="text"
          label={t('common.showMore')}
          onPress={() => setShown(shown + FILLS_A_STEP)}
        />
      )}
    </>
  );
}

function CostCard({ cost }: { cost: RunningCost }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { title, energy, figure, lifetime, note, stretches } = cost;
  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View>
          <Text role="heading" variant="smallStrong" colour="muted">
            {title}
          </Text>
          {figure !== null && <Text variant="title">{figure}</Text>}
        </View>
        {lifetime !== null && <Pill label={t('spending.driving.lifetime', { figure: lifetime })} />}
      </View>
      {note !== null && figure === null && <Notice tone="neutral" message={note} />}
      <TrendLine {...cost} tint={energy ? palette.category[energy] : palette.tertiary} />
      {note !== null && figure !== null && (
        <Text variant="caption" colour="muted">
          {note}
        </Text>
      )}
      {energy && stretches.length > 0 && <Fills energy={energy} stretches={stretches} />}
    </Card>
  );
}

export function RunningCosts({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { control, costs } = useRunningCosts(vehicle);
  return (
    <>
      <SyncNotices />
      <Card size="summary" style={{ paddingTop: 12, paddingBottom: 4 }}>
        <PeriodStepper control={control} />
      </Card>
      {costs.map((cost) => (
        <CostCard key={`${cost.title}${cost.energy}`} cost={cost} />
      ))}
    </>
  );
}
