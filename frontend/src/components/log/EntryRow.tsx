import { isExpense, type LogEntry } from '@chageun/domain/contracts/log';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICON } from '../../theme/icons';
import { usePalette } from '../../theme/usePalette';
import { dotted, formatKm, formatNumber, formatWon } from '../../utils/format';
import { Icon, IconDisc, Text, Touchable } from '../kit';

interface EntryRowProps {
  entry: LogEntry;
  /** Such as a fill's efficiency, or the name of the car. */
  remark?: string;
  unsent?: 'pending' | 'refused';
  /** Without it the row is plain, for use inside a card. */
  onOpen?: (entry: LogEntry) => void;
}

const UNSENT_LOOK = {
  pending: { icon: 'cloud-upload-outline', colour: 'muted' },
  refused: { icon: 'cloud-alert', colour: 'error' },
} as const;

export const EntryRow = memo(function EntryRow({
  entry,
  remark,
  unsent,
  onOpen,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const expense = isExpense(entry) ? entry : null;
  const kind = t(`log.category.${expense?.category ?? 'odometer'}`);
  const title = expense?.merchant ?? kind;
  const figure = isExpense(entry) ? formatWon(entry.amountKrw) : formatKm(entry.km);
  const facts = dotted(
    remark,
    expense?.quantity ? `${formatNumber(expense.quantity, 3)} ${expense.unit ?? ''}`.trim() : null,
    typeof expense?.odometerKm === 'number' && formatKm(expense.odometerKm),
  );
  const detail = facts || (title === kind || expense?.note ? '' : kind);
  const hasReceipt = Boolean(expense?.receiptImageUrl);

  const content = (
    <>
      {expense ? (
        <IconDisc name={CATEGORY_ICON[expense.category]} tint={palette.category[expense.category]} />
      ) : (
        <IconDisc name="speedometer" tone="neutral" />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {hasReceipt && <Icon name="receipt-text-outline" size={14} colour="muted" />}
          <Text variant={expense ? 'strong' : 'body'} align="right" style={styles.figure}>
            {figure}
          </Text>
        </View>
        {detail !== '' && (
          <Text variant="small" colour="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {expense?.note ? (
          <Text variant="small" colour="muted" numberOfLines={1}>
            {expense.note}
          </Text>
        ) : null}
        {unsent && (
          <View className="flex-row items-center gap-1">
            <Icon name={UNSENT_LOOK[unsent].icon} size={15} colour={UNSENT_LOOK[unsent].colour} />
            <Text variant="small" colour={UNSENT_LOOK[unsent].colour}>
              {t(`log.${unsent}`)}
            </Text>
          </View>
        )}
      </View>
    </>
  );
  if (!onOpen) return <View style={styles.row}>{content}</View>;
  const spoken = [
    expense?.merchant,
    kind,
    figure,
    facts,
    expense?.note,
    hasReceipt && t('log.hasReceipt'),
    unsent && t(`log.${unsent}`),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(entry)}
      style={[styles.row, styles.padded]}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  padded: { paddingHorizontal: 16, paddingVertical: 10 },
  title: { flexShrink: 1 },
  figure: { flexGrow: 1, flexShrink: 0, paddingLeft: 6, fontSize: 16 },
});
