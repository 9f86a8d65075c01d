import type { District } from '@chageun/domain/contracts/shops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ShopFinder } from '../../hooks/shops/useShopFinder';
import { districtName } from '../../utils/shopWords';
import { Card, EmptyState, ListRow, Loaded, Notice, Pill, ScrollBody, SectionTitle } from '../kit';

export function DistrictChoices({ finder }: { finder: ShopFinder }): ReactElement {
  const { t } = useTranslation();
  const { needsDistrict, typed, setTyped, found, suggestions } = finder;
  const isUnclear = needsDistrict === 'unclear';
  const meanings = (isUnclear && found.data?.districts) || [];

  const choices = (districts: District[]): ReactElement =>
    districts.length === 0 ? (
      <EmptyState
        icon="map-search-outline"
        message={isUnclear ? t('shops.noDistrict', { typed: typed.trim() }) : t('shops.none.anywhere')}
        action={isUnclear ? { label: t('common.clear'), onPress: () => setTyped('') } : undefined}
      />
    ) : (
      <>
        <SectionTitle title={t(isUnclear ? 'shops.which' : 'shops.busiest')} />
        <Card style={{ gap: 0, paddingHorizontal: 0, paddingVertical: 4 }}>
          {districts.map((district) => (
            <ListRow
              key={district.name}
              icon="map-marker-outline"
              title={districtName(district)}
              trailing={<Pill label={t('shops.count', { count: district.shopCount })} />}
              onPress={() => {
                Keyboard.dismiss();
                finder.chooseDistrict(district);
              }}
            />
          ))}
        </Card>
      </>
    );

  return (
    <ScrollBody>
      {needsDistrict && !isUnclear && (
        <Notice
          icon="map-marker-off-outline"
          title={t('shops.ask.title')}
          message={t(`shops.ask.${needsDistrict}`)}
        />
      )}
      {meanings.length > 0 ? (
        choices(meanings)
      ) : (
        <Loaded query={suggestions} skeleton={[240]}>
          {choices}
        </Loaded>
      )}
    </ScrollBody>
  );
}
