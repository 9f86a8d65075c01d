import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { useCarDetail } from '../../hooks/garage/useCarDetail';
import { useLogExport } from '../../hooks/log/useLogExport';
import { CAR_TABS, type CarTab } from '../../utils/carLinks';
import { ActionSheet, IconButton, Pill, Screen } from '../kit';
import { LogSearchButton } from '../log/LogSearch';
import { LogTab } from '../log/LogTab';
import { MaintenanceTab } from '../maintenance/MaintenanceTab';
import { SellTab } from '../sell/SellTab';
import { ValueTab } from '../value/ValueTab';
import { CarTabBar } from './CarTabBar';
import { SpecsTab } from './SpecsTab';

const SCENES: Record<CarTab, ComponentType<{ vehicle: Vehicle }>> = {
  specs: SpecsTab,
  value: ValueTab,
  log: LogTab,
  maintenance: MaintenanceTab,
  sell: SellTab,
};
const ROUTES = CAR_TABS.map((key) => ({ key }));

// In a browser a drag selects text, and the keyboard could reach a tab that lies beside the shown one.
const SLIDES = Platform.OS !== 'web';

export function CarDetail({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { name, tab, showTab, remove } = useCarDetail(vehicle);
  const { exportLog } = useLogExport();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <Screen
      plainTitle
      title={name}
      scrolls={false}
      actions={
        <>
          {vehicle.status === 'sold' && <Pill tone="neutral" label={t('garage.sold')} />}
          {tab === 'log' && <LogSearchButton vehicle={vehicle} />}
          <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setMenuOpen(true)} />
        </>
      }
    >
      <TabView
        lazy
        swipeEnabled={SLIDES}
        animationEnabled={SLIDES}
        navigationState={{ index: CAR_TABS.indexOf(tab), routes: ROUTES }}
        onIndexChange={(index) => showTab(CAR_TABS[index] ?? tab)}
        renderTabBar={() => <CarTabBar shown={tab} onShow={showTab} />}
        renderScene={({ route: { key } }) => {
          const Scene = SCENES[key];
          return (
            <View className="flex-1 pt-2" style={{ display: SLIDES || key === tab ? 'flex' : 'none' }}>
              <Scene vehicle={vehicle} />
            </View>
          );
        }}
      />
      <ActionSheet
        title={name}
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('garage.edit.title'),
            onPress: () => router.push(`/cars/${vehicle.id}/edit`),
          },
          {
            icon: 'tray-arrow-down',
            label: t('log.export.action'),
            onPress: () => void exportLog([vehicle]),
          },
          { icon: 'trash-can-outline', label: t('garage.remove.action'), destructive: true, onPress: remove },
        ]}
      />
    </Screen>
  );
}
