import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { InTabsContext } from '../../components/kit/Screen';
import { gatedScreen } from '../../components/shell/RouteGate';
import { TabBar } from '../../components/shell/TabBar';
import { useUser } from '../../hooks/common/useUser';
import { useWideScreen } from '../../hooks/common/useWideScreen';

export default function TabsLayout(): ReactElement {
  const { role } = useUser();
  const asRail = useWideScreen() && role !== 'owner';
  return (
    <InTabsContext value>
      <Tabs
        backBehavior="history"
        screenLayout={gatedScreen}
        screenOptions={{ headerShown: false, tabBarPosition: asRail ? 'left' : 'bottom' }}
        tabBar={(bar) => <TabBar {...bar} asRail={asRail} />}
      />
    </InTabsContext>
  );
}
