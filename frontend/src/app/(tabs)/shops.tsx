import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Loaded, Screen, SearchField } from '../../components/kit';
import { DistrictChoices } from '../../components/shops/DistrictChoices';
import { ErrandNotice } from '../../components/shops/ErrandNotice';
import { ShopResults } from '../../components/shops/ShopResults';
import { useUnreadEnquiries } from '../../hooks/enquiries/useEnquiries';
import { useShopFinder } from '../../hooks/shops/useShopFinder';

export default function ShopsScreen(): ReactElement {
  const { t } = useTranslation();
  const finder = useShopFinder();
  const waiting = useUnreadEnquiries();
  const enquiries = t('shops.myEnquiries');
  return (
    <Screen
      title={t('shops.title')}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon="message-text-outline"
            label={waiting > 0 ? t('common.tabWithCount', { tab: enquiries, waiting }) : enquiries}
            badge={waiting}
            onPress={() => router.push('/enquiries')}
          />
          <IconButton
            icon="calendar-outline"
            label={t('bookings.title')}
            onPress={() => router.push('/bookings')}
          />
        </>
      }
    >
      <View className="gap-2.5 px-3 pb-2.5">
        <SearchField
          placeholder={t('shops.search')}
          value={finder.typed}
          onChangeText={finder.setTyped}
          trailing={
            <IconButton
              icon={finder.origin ? 'crosshairs-gps' : 'crosshairs'}
              label={t('shops.locate')}
              onPress={() => void finder.locate()}
            />
          }
        />
        <ErrandNotice />
      </View>
      {finder.needsDistrict ? (
        <DistrictChoices finder={finder} />
      ) : (
        <Loaded inset query={finder.found} skeleton={[250, 44, 68, 68]}>
          {({ items }) => <ShopResults finder={finder} shops={items} />}
        </Loaded>
      )}
    </Screen>
  );
}
