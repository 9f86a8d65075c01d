import type { ReactElement } from 'react';
import { View } from 'react-native';
import { device } from '../../device';
import type { ShopPins } from '../../device/streetMap.types';
import { usePalette } from '../../theme/usePalette';
import { Locator } from './Locator';
import { ShopPin } from './ShopPin';

const SOFT_ALPHA = '99';

export function ShopMap(pins: ShopPins): ReactElement {
  const { streetMap } = device();
  return (
    <View
      className="h-[250px] overflow-hidden rounded-2xl"
      style={{ backgroundColor: usePalette().secondaryContainer + SOFT_ALPHA }}
    >
      {streetMap ? (
        <streetMap.View {...pins} drawPin={(number, chosen) => <ShopPin number={number} chosen={chosen} />} />
      ) : (
        <Locator {...pins} />
      )}
    </View>
  );
}
