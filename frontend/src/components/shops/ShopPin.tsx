import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../kit';

export function ShopPin({ number, chosen }: { number: number; chosen: boolean }): ReactElement {
  const palette = usePalette();
  const size = chosen ? 36 : 30;
  return (
    <View
      className="items-center justify-center rounded-full border-2"
      style={{
        width: size,
        height: size,
        borderColor: palette.card,
        backgroundColor: palette[chosen ? 'tertiary' : 'primary'],
      }}
    >
      <Text variant="smallStrong" colour={chosen ? 'onTertiary' : 'onPrimary'} maxFontSizeMultiplier={1.1}>
        {number}
      </Text>
    </View>
  );
}
