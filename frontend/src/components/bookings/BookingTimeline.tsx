import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import type { ColourName } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import type { Milestone } from '../../utils/bookingTimeline';
import { Card, Icon, Text } from '../kit';

const MARKS: Record<Milestone['state'], { icon: IconName; fill: ColourName; ink: ColourName }> = {
  done: { icon: 'check', fill: 'primary', ink: 'onPrimary' },
  current: { icon: 'clock-outline', fill: 'tertiary', ink: 'onTertiary' },
  ahead: { icon: 'wrench-outline', fill: 'disc', ink: 'muted' },
  stopped: { icon: 'close', fill: 'muted', ink: 'card' },
};

export function BookingTimeline({ milestones }: { milestones: readonly Milestone[] }): ReactElement {
  const palette = usePalette();
  return (
    <Card>
      <View role="list">
        {milestones.map(({ state, title, lines }, index) => {
          const { icon, fill, ink } = MARKS[state];
          const isLast = index === milestones.length - 1;
          return (
            <View key={title} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <View
                  className="h-7 w-7 items-center justify-center rounded-full"
                  style={{ backgroundColor: palette[fill] }}
                >
                  <Icon name={icon} size={17} colour={ink} />
                </View>
                {!isLast && (
                  <View
                    className="w-0.5 grow"
                    style={{ backgroundColor: palette[state === 'done' ? 'primary' : 'hairline'] }}
                  />
                )}
              </View>
              <View className="flex-1 pt-0.5" style={{ paddingBottom: isLast ? 0 : 18 }}>
                <Text variant="strong" colour={state === 'ahead' ? 'muted' : 'text'}>
                  {title}
                </Text>
                {lines.map((line) => (
                  <Text key={line} variant="small" colour="muted">
                    {line}
                  </Text>
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
