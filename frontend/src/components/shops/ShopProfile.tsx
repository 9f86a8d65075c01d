import type { Shop } from '@chageun/domain/contracts/shops';
import { parseHours, type Span } from '@chageun/domain/rules/opening-hours';
import { addDays, seoulDate, weekdayOf } from '@chageun/domain/rules/seoul-time';
import { tradeOf } from '@chageun/domain/rules/trades';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookableDays } from '../../hooks/bookings/useBookings';
import { useNow } from '../../hooks/common/useNow';
import { callShop, shareAddress } from '../../hooks/shops/callShop';
import { useLocale } from '../../i18n';
import { TRADE_ICON } from '../../theme/tradeIcons';
import { formatDate } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { clockTime } from '../../utils/seoulFormat';
import { districtName, shopServiceName } from '../../utils/shopWords';
import { Card, Divider, IconButton, IconDisc, Notice, Pill, SectionTitle, StatRow, Text } from '../kit';
import { OpeningPill } from './ShopRow';

export function ShopProfile({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!shop.certified && <Notice tone="warning" message={t('shops.notCertified')} />}
      <Summary shop={shop} />
      <SectionTitle title={t('shops.services')} />
      <Card style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: 8 }}>
        {shop.services.map((service) => (
          <View key={service} className="w-1/3 items-center gap-1 px-1">
            <IconDisc name={TRADE_ICON[tradeOf(service) ?? 'other']} />
            <Text variant="small" align="center">
              {shopServiceName(service)}
            </Text>
          </View>
        ))}
      </Card>
      <SectionTitle title={t('shops.hours')} />
      <WeeklyHours shop={shop} />
    </>
  );
}

function Summary({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const days = useBookableDays(shop).data;
  const firstFree = days?.find(({ freeSlots }) => freeSlots > 0);
  return (
    <Card size="summary">
      <View className="flex-row flex-wrap gap-1.5">
        {shop.certified && <Pill tone="primary" icon="check-decagram" label={t('shops.certified')} />}
        <OpeningPill shop={shop} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {shop.name}
          </Text>
          <Text variant="small" colour="muted">
            {districtName({ name: shop.district, nameEn: shop.districtEn })}
          </Text>
        </View>
        <IconDisc name="storefront-outline" size={56} />
      </View>
      <StatRow
        stats={[
          {
            label: t('shops.rating'),
            value: shop.rating === null ? t('shops.noRating') : `★ ${shop.rating.toFixed(1)}`,
            muted: shop.rating === null,
          },
          {
            label: t('shops.firstFree'),
            value: firstFree
              ? formatDate(firstFree.date, 'dayWithWeekday')
              : days
                ? t('shops.fullyBooked')
                : '–',
            muted: !firstFree,
          },
        ]}
      />
      <Divider />
      <View className="gap-1.5">
        <View className="flex-row items-center gap-3">
          <Text selectable fill>
            {shop.address}
          </Text>
          <IconButton
            onDisc
            icon="share-variant-outline"
            label={t('shops.shareAddress')}
            onPress={() => shareAddress(shop)}
          />
        </View>
        <View className="flex-row items-center gap-3">
          <Text selectable fill>
            {shop.phone}
          </Text>
          <IconButton onDisc icon="phone-outline" label={t('shops.call')} onPress={() => callShop(shop)} />
        </View>
      </View>
    </Card>
  );
}

function WeeklyHours({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const dash = useLocale() === 'ko' ? '~' : '–';
  const today = seoulDate(new Date(useNow()));
  const spanWords = ({ opens, closes }: Span): string => clockTime(opens) + dash + clockTime(closes);
  return (
    <Card style={{ gap: 6 }}>
      {parseHours(shop.hours)?.map((spans, weekday) => {
        const date = addDays(today, weekday - weekdayOf(today));
        const look = date === today ? ({ variant: 'strong', colour: 'primary' } as const) : {};
        return (
          <View key={date} className="flex-row gap-4">
            <Text colour="muted" {...look}>
              {dotted(formatDate(date, 'weekday'), date === today && t('common.today'))}
            </Text>
            <Text fill align="right" {...look}>
              {spans.map(spanWords).join(', ') || t('shops.closed')}
            </Text>
          </View>
        );
      })}
      {shop.closedDates.length > 0 && (
        <Notice
          tone="warning"
          icon="calendar-remove-outline"
          message={t('shops.closedOn', {
            dates: shop.closedDates.map((date) => formatDate(date, 'dayWithWeekday')).join(', '),
          })}
        />
      )}
    </Card>
  );
}
