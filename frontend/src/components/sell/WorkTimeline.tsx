import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { dotted } from '../../utils/format';
import type { WorkLine } from '../../utils/sell/saleSummary';
import { Pill, Text } from '../kit';

// Chat apps shrink a taller image until it cannot be read. The text and the PDF hold every entry.
const MOST_IN_IMAGE = 8;

export function WorkTimeline({ work }: { work: readonly WorkLine[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  if (work.length === 0) return <Text colour="muted">{t('sell.summary.noHistory')}</Text>;
  return (
    <View>
      {work.slice(0, MOST_IN_IMAGE).map(({ id, date, km, title, merchant, hasReceipt }, index) => (
        <View key={id} className="flex-row gap-2.5">
          <View className="items-center pt-1.5">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: palette.primary }} />
            {index < work.length - 1 && (
              <View
                className="-mb-1.5 w-0.5 flex-1"
                style={{ backgroundColor: palette.secondaryContainer }}
              />
            )}
          </View>
          <View className="flex-1 pb-3">
            <View className="flex-row items-start gap-2">
              <Text fill variant="strong">
                {title}
              </Text>
              {hasReceipt && (
                <Pill tone="success" icon="receipt-text-check-outline" label={t('sell.summary.receipt')} />
              )}
            </View>
            <Text variant="small" colour="muted">
              {dotted(date, km, merchant)}
            </Text>
          </View>
        </View>
      ))}
      {work.length > MOST_IN_IMAGE && (
        <Text variant="small" colour="muted" style={{ paddingLeft: 20 }}>
          {t('sell.summary.earlier', { count: work.length - MOST_IN_IMAGE })}
        </Text>
      )}
    </View>
  );
}
