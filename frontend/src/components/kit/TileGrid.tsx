import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../i18n';
import type { IconName } from '../../theme/icons';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  tint?: string;
  disabled?: boolean;
}

interface TileGridProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  tiles: readonly Tile<Value>[];
  /** A list makes the tiles checkboxes. */
  chosen: Value | readonly Value[] | null;
  onChoose: (value: NoInfer<Value>) => void;
  columns?: number;
  /** Rings the grid in amber, for a choice that the person should check. */
  doubtful?: boolean;
}

// The narrowest screen, at normal text size, on which five labels fit in a row.
const WIDTH_FOR_FIVE = { ko: 300, en: 385 };

export function TileGrid<Value extends string>({
  label,
  tiles,
  chosen,
  onChoose,
  columns,
  doubtful,
}: TileGridProps<Value>): ReactElement {
  const palette = usePalette();
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const perRow = columns ?? Math.min(5, Math.floor((5 * width) / fontScale / WIDTH_FOR_FIVE[locale]));
  const several = Array.isArray(chosen);
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-xl border-2 p-px"
      style={{
        backgroundColor: doubtful ? palette.warningContainer : palette.disc,
        borderColor: doubtful ? palette.warning : palette.disc,
      }}
    >
      {tiles.map((tile) => {
        const on = several ? chosen.includes(tile.value) : chosen === tile.value;
        return (
          <View
            key={tile.value}
            className="p-[2.5px]"
            style={{ width: `${Math.floor(10_000 / perRow) / 100}%` }}
          >
            <Touchable
              role={several ? 'checkbox' : 'radio'}
              aria-checked={on}
              disabled={tile.disabled}
              onPress={() => onChoose(tile.value)}
              style={[
                styles.tile,
                { backgroundColor: on ? palette.tertiary : palette.card },
                tile.disabled && styles.disabled,
              ]}
            >
              {tile.icon && <Icon name={tile.icon} tint={on ? palette.onTertiary : tile.tint} />}
              <Text
                variant={tile.icon ? 'caption' : 'body'}
                colour={on ? 'onTertiary' : 'text'}
                align="center"
                style={tile.icon && locale === 'en' && styles.tightLabel}
              >
                {tile.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  tightLabel: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  disabled: { opacity: 0.4 },
});
