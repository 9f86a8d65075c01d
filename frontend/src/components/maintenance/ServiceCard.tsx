import type { DueStatus } from '@chageun/domain/rules/due';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../theme/sizes';
import { lastAndNextWords } from '../../utils/dueWords';
import { formatWonRange } from '../../utils/format';
import { Card, Text, Touchable } from '../kit';
import { ServiceStanding } from './ServiceStanding';

interface ServiceCardProps {
  status: DueStatus;
  onOpen: () => void;
  onAddLastDone: () => void;
}

export function ServiceCard({ status, onOpen, onAddLastDone }: ServiceCardProps): ReactElement {
  const { t } = useTranslation();
  const { item, state } = status;
  const price = (
    <Text variant="smallStrong" style={styles.price}>
      {formatWonRange(item.priceLowKrw, item.priceHighKrw)}
    </Text>
  );
  return (
    <Card style={styles.card} testID={`service-${item.key}`}>
      <Touchable onPress={onOpen}>
        <View className="px-3.5 pt-3.5">
          <ServiceStanding status={status} />
        </View>
        {state !== 'noRecord' && (
          <View style={styles.foot}>
            <Text variant="small" colour="muted">
              {lastAndNextWords(status)}
            </Text>
            {price}
          </View>
        )}
      </Touchable>
      {state === 'noRecord' && (
        <Touchable onPress={onAddLastDone} style={styles.foot}>
          <Text variant="small" colour="primary" style={styles.link}>
            {t('maintenance.mark.add')}
          </Text>
          {price}
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  foot: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  price: { marginLeft: 'auto' },
  link: { textDecorationLine: 'underline' },
});
