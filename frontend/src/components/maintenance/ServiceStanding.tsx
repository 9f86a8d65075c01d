import type { DueStatus } from '@chageun/domain/rules/due';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { usePalette } from '../../theme/usePalette';
import { dueTone, intervalWords, passedWords, stateWords } from '../../utils/dueWords';
import { IconDisc, Meter, Pill, Text } from '../kit';
import { serviceIcon } from './serviceIcon';

/** An item's name, interval, state and progress. */
export function ServiceStanding({ status }: { status: DueStatus }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const palette = usePalette();
  const { item, state, needsAttention, progress } = status;
  const alarm = state === 'overdue' ? palette.error : palette.amber;
  const unrecorded = state === 'noRecord';
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <IconDisc name={serviceIcon(item.key)} />
        <View className="flex-1">
          <Text variant="strong" style={{ fontSize: 16 }}>
            {serviceItemName(item, locale)}
          </Text>
          <Text variant="small" colour="muted">
            {intervalWords(item)}
          </Text>
        </View>
        <View className="max-w-[42%]">
          <Pill label={stateWords(status)} tone={dueTone(status)} />
        </View>
      </View>
      {state !== 'asNeeded' && (
        <Meter
          fraction={unrecorded && !needsAttention ? 0 : progress}
          tint={needsAttention ? alarm : undefined}
        />
      )}
      {unrecorded && needsAttention && (
        <Text variant="small" colour="warning">
          {t('maintenance.sinceStart', { passed: passedWords(status) })}
        </Text>
      )}
    </View>
  );
}
