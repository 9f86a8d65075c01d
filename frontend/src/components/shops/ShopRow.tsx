import type { FoundShop, Shop } from '@chageun/domain/contracts/shops';
import { openState } from '@chageun/domain/rules/opening-hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { dotted } from '../../utils/format';
import { openingWords, shopServiceName } from '../../utils/shopWords';
import { Card, Icon, Pill, Text, Touchable } from '../kit';

export function OpeningPill({ shop }: { shop: Shop }): ReactElement {
  const now = new Date(useNow());
  const state = openState(shop, now);
  return <Pill tone={state.open ? 'success' : 'info'} label={openingWords(state, now)} />;
}

interface ShopRowProps {
  shop: FoundShop;
  number: number;
  chosen: boolean;
  onChoose: () => void;
  onOpen: () => void;
}

export function ShopRow({ shop, number, chosen, onChoose, onOpen }: ShopRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        aria-label={t('shops.showOnMap', { number })}
        onPress={onChoose}
        style={styles.number}
      >
        <View
          className="h-10 w-10 items-center justify-center rounded-full"
          style={{ backgroundColor: palette[chosen ? 'tertiary' : 'disc'] }}
        >
          <Text variant="strong" colour={chosen ? 'onTertiary' : 'primary'}>
            {number}
          </Text>
        </View>
      </Touchable>
      <Touchable onPress={onOpen} style={styles.details}>
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {shop.name}
            </Text>
            <Icon name="check-decagram" size={16} />
          </View>
          <Text variant="small" colour="muted" numberOfLines={1}>
            {dotted(
              shop.rating !== null && `★ ${shop.rating.toFixed(1)}`,
              shop.services.map(shopServiceName).join(', '),
            )}
          </Text>
        </View>
        <View className="max-w-[45%] items-end gap-0.5">
          {shop.distanceKm !== null && <Text variant="strong">{shop.distanceKm.toFixed(1)} km</Text>}
          <OpeningPill shop={shop} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, marginBottom: 10 },
  number: { justifyContent: 'center', paddingLeft: 12, paddingRight: 6, borderRadius: RADIUS.card },
  details: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingLeft: 5,
    paddingRight: 12,
    borderRadius: RADIUS.card,
  },
  name: { flexShrink: 1, fontSize: 16 },
});
