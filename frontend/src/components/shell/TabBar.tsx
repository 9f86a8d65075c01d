import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/common/useUser';
import { TAB_BADGES } from '../../hooks/shell/tabBadges';
import { PHONE_COLUMN } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { TABS_OF_ROLE, type Tab } from '../../utils/tabs';
import { CountBadge, Icon, Text, Touchable } from '../kit';

interface TabCellProps {
  tab: Tab;
  active: boolean;
  inRail: boolean;
  useWaiting?: () => number;
  onPress: () => void;
}

const noneWaiting = (): number => 0;

function TabCell({ tab, active, inRail, useWaiting = noneWaiting, onPress }: TabCellProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const waiting = useWaiting();
  const name = t(`common.tabs.${tab.name}`);
  const ink = active ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={waiting > 0 ? t('common.tabWithCount', { tab: name, waiting }) : name}
      onPress={onPress}
      style={[inRail ? styles.railCell : styles.barCell, active && { backgroundColor: palette.primary }]}
    >
      <Icon name={tab.icon} size={24} colour={ink} />
      {inRail ? (
        <>
          <Text colour={ink} fill>
            {name}
          </Text>
          {waiting > 0 && (
            <Text variant="strong" colour={ink}>
              {waiting}
            </Text>
          )}
        </>
      ) : (
        <>
          <Text
            variant="caption"
            colour={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.barLabel}
          >
            {name}
          </Text>
          <View className="absolute left-1/2 top-1 ml-1.5">
            <CountBadge count={waiting} />
          </View>
        </>
      )}
    </Touchable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
  asRail,
}: BottomTabBarProps & { asRail: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const activeName = state.routes[state.index]?.name;
  const cells = TABS_OF_ROLE[useUser().role].map((tab) => (
    <TabCell
      key={tab.name}
      tab={tab}
      active={tab.name === activeName}
      inRail={asRail}
      useWaiting={TAB_BADGES[tab.name]}
      onPress={() => navigation.navigate(tab.name)}
    />
  ));
  if (asRail) {
    return (
      <View className="w-52" style={{ backgroundColor: palette.band, paddingTop: insets.top }}>
        <Text variant="headline" colour="primary" style={styles.wordmark}>
          {t('common.appName')}
        </Text>
        <View role="tablist">{cells}</View>
      </View>
    );
  }
  return (
    <View style={{ backgroundColor: palette.bar, paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full flex-row self-center" style={{ maxWidth: PHONE_COLUMN }}>
        {cells}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  barCell: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2 },
  barLabel: { letterSpacing: -0.3 },
  railCell: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 22 },
  wordmark: { fontSize: 34, lineHeight: 44, padding: 24 },
});
