import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="tablist" className="flex-row rounded-xl" style={{ backgroundColor: palette.disc }}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={{ flex: 1, minHeight: TOUCH_TARGET, padding: 4, borderRadius: RADIUS.row }}
          >
            <View
              className="grow justify-center rounded-lg px-1"
              style={{ backgroundColor: chosen ? palette.tertiary : 'transparent' }}
            >
              <Text
                variant={chosen ? 'strong' : 'body'}
                colour={chosen ? 'onTertiary' : 'text'}
                align="center"
                style={{ fontSize: 14 }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
