import type { FoundShop } from '@chageun/domain/contracts/shops';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RADII_KM, type ShopFinder } from '../../hooks/shops/useShopFinder';
import { SCREEN_GUTTER } from '../../theme/sizes';
import { Chip, ChipRow, EmptyState, Sheet, StaleNotice, ToggleRow } from '../kit';
import { ShopMap } from './ShopMap';
import { ShopRow } from './ShopRow';

// On a shorter screen a fixed map would leave no room for the list, so it scrolls with it.
const HEIGHT_FOR_FIXED_MAP = 760;

export function ShopResults({ finder, shops }: { finder: ShopFinder; shops: FoundShop[] }): ReactElement {
  const list = useRef<FlashListRef<FoundShop>>(null);
  const { height, fontScale } = useWindowDimensions();
  const [pickedId, setPickedId] = useState<string>();
  const chosenId = (shops.find(({ id }) => id === pickedId) ?? shops[0])?.id;
  const mapIsFixed = height / fontScale >= HEIGHT_FOR_FIXED_MAP;

  const showInList = (id: string): void => {
    setPickedId(id);
    void list.current?.scrollToIndex({
      index: shops.findIndex((shop) => shop.id === id),
      viewPosition: 0.5,
      animated: true,
    });
  };

  const top = (
    <View className="gap-2.5 pb-2.5" style={mapIsFixed && { paddingHorizontal: SCREEN_GUTTER }}>
      <StaleNotice failed={finder.found.isError} onRetry={() => void finder.found.refetch()} />
      {shops.length > 0 && (
        <ShopMap shops={shops} origin={finder.origin} chosenId={chosenId} onChoose={showInList} />
      )}
      <Filters finder={finder} />
    </View>
  );

  return (
    <>
      {mapIsFixed && top}
      <FlashList
        ref={list}
        data={shops}
        extraData={chosenId}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
        ListHeaderComponent={mapIsFixed ? null : top}
        ListEmptyComponent={<NoShops finder={finder} />}
        renderItem={({ item: shop, index }) => (
          <ShopRow
            shop={shop}
            number={index + 1}
            chosen={shop.id === chosenId}
            onChoose={() => {
              setPickedId(shop.id);
              if (!mapIsFixed) list.current?.scrollToTop({ animated: true });
            }}
            onOpen={() => {
              setPickedId(shop.id);
              finder.openShop(shop.id);
            }}
          />
        )}
      />
    </>
  );
}

function Filters({ finder }: { finder: ShopFinder }): ReactElement {
  const { t } = useTranslation();
  const [askingRadius, setAskingRadius] = useState(false);
  return (
    <>
      <ChipRow scrolls>
        {finder.origin && (
          <Chip
            chosen
            trailingIcon="chevron-down"
            label={t('shops.within', { km: finder.radiusKm })}
            onPress={() => setAskingRadius(true)}
          />
        )}
        {finder.tradeChoices.map((trade) => (
          <Chip
            key={trade}
            label={t(`shops.trades.${trade}`)}
            chosen={finder.trades.includes(trade)}
            onPress={() => finder.toggleTrade(trade)}
          />
        ))}
      </ChipRow>
      <Sheet title={t('shops.radius')} open={askingRadius} onClose={() => setAskingRadius(false)}>
        <View role="radiogroup" aria-label={t('shops.radius')} className="px-1">
          {RADII_KM.map((km) => (
            <ToggleRow
              key={km}
              flush
              control="radio"
              title={t('shops.within', { km })}
              value={km === finder.radiusKm}
              onChange={() => {
                finder.setRadiusKm(km);
                setAskingRadius(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

function NoShops({
  finder: { origin, radiusKm, trades, setRadiusKm, clearTrades },
}: {
  finder: ShopFinder;
}): ReactElement {
  const { t } = useTranslation();
  const wider = origin ? RADII_KM.find((km) => km > radiusKm) : undefined;
  const widen = wider && { label: t('shops.none.widen', { km: wider }), onPress: () => setRadiusKm(wider) };
  return trades.length > 0 ? (
    <EmptyState
      icon="filter-off-outline"
      message={t('shops.none.filtered')}
      action={{ label: t('shops.none.unfilter'), onPress: clearTrades }}
    />
  ) : (
    <EmptyState
      icon="map-marker-radius-outline"
      message={t('shops.none.near', { km: radiusKm })}
      action={widen || undefined}
    />
  );
}
