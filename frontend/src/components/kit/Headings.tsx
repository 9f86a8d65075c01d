import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Pill } from './Pill';
import { Text } from './Text';

/** In the rounded face, so for fixed words only. */
export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-1 pt-2">
      <Text role="heading" variant="section" fill>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** Heads one day's rows, from edge to edge. */
export function DayBand({ title, badge }: { title: string; badge?: string }): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="min-h-11 flex-row items-center gap-2 border-l-4 px-3"
      style={{ backgroundColor: palette.band, borderColor: palette.primary }}
    >
      <Text role="heading" variant="strong" fill>
        {title}
      </Text>
      {badge !== undefined && <Pill label={badge} />}
    </View>
  );
}
