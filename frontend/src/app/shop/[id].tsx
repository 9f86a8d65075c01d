import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Loaded, Screen } from '../../components/kit';
import { ShopProfile } from '../../components/shops/ShopProfile';
import { errandParams, useErrand } from '../../hooks/shops/useErrand';
import { useShop } from '../../hooks/shops/useShop';

export default function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShop(id);
  const params = { shopId: id, ...errandParams(useErrand()) };
  return (
    <Screen
      title={t('shops.one')}
      back="/shops"
      onRefresh={query.refetch}
      footer={
        query.data?.certified && (
          <View className="flex-row gap-2">
            <Button
              kind="tonal"
              icon="message-text-outline"
              label={t('shops.enquire')}
              onPress={() => router.push({ pathname: '/enquiries/new', params })}
            />
            <Button
              fill
              icon="calendar-check-outline"
              label={t('shops.book')}
              onPress={() => router.push({ pathname: '/bookings/new', params })}
            />
          </View>
        )
      }
    >
      <Loaded query={query} skeleton={[290, 100, 220]}>
        {(shop) => <ShopProfile shop={shop} />}
      </Loaded>
    </Screen>
  );
}
