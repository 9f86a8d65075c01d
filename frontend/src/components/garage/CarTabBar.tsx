import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { CAR_TABS, type CarTab } from '../../utils/carLinks';
import { Text, Touchable } from '../kit';

/** The tabs share the width by the length of their labels, and scroll when large text needs more. */
export function CarTabBar({ shown, onShow }: { shown: CarTab; onShow: (tab: CarTab) => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="border-b" style={{ borderColor: palette.hairline }}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
        <View role="tablist" className="grow flex-row">
          {CAR_TABS.map((tab) => (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={tab === shown}
              onPress={() => onShow(tab)}
              style={[styles.tab, { borderColor: tab === shown ? palette.primary : 'transparent' }]}
            >
              <Text variant={tab === shown ? 'strong' : 'body'} colour={tab === shown ? 'primary' : 'muted'}>
                {t(`garage.tabs.${tab}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 3,
  },
});
