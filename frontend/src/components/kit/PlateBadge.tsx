import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PAINT } from '../../theme/palette';
import { Text } from './Text';

/** Blue for an electric car, as on the road. */
export function PlateBadge({ plate, electric }: { plate: string; electric?: boolean }): ReactElement {
  return (
    <View
      className="self-start rounded-md border-[1.5px] px-2.5 py-0.5"
      style={{ backgroundColor: electric ? PAINT.electricPlate : PAINT.plate, borderColor: PAINT.plateInk }}
    >
      <Text variant="strong" style={{ color: PAINT.plateInk, letterSpacing: 0.5 }}>
        {plate.replace(/\s*(\d{4})$/, ' $1')}
      </Text>
    </View>
  );
}
