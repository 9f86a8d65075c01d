import type { PhotoRegion } from '@chageun/domain/contracts/recognition';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { LocalPhoto } from '../../device/camera.types';
import { PALETTES } from '../../theme/palette';
import { frameRegion } from '../../utils/photoFraming';
import { StoredPhoto } from '../photos/StoredPhoto';

export interface CloseUp {
  photo: LocalPhoto;
  turnDegrees: number;
  region?: PhotoRegion;
  doubtful: boolean;
}

// Paper is light in both themes.
const MARKER = {
  sure: { line: PALETTES.light.primary, wash: PALETTES.dark.primary },
  doubtful: { line: PALETTES.light.warning, wash: PALETTES.dark.warning },
};
const WASH_ALPHA = '26';
const MARKER_MARGIN = 4;
// A phone draws about this many pixels for each point.
const PIXELS_PER_POINT = 3;

/** Fills its parent with the photo, and glides to where a field was read. */
export function ReceiptCloseUp(closeUp: CloseUp): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    <View
      testID="receipt-close-up"
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {frame && frame.width > 0 && <FramedPhoto {...closeUp} frame={frame} />}
    </View>
  );
}

function FramedPhoto({
  frame,
  photo,
  turnDegrees,
  region,
  doubtful,
}: CloseUp & { frame: LayoutRectangle }): ReactElement {
  const size = { width: photo.width / PIXELS_PER_POINT, height: photo.height / PIXELS_PER_POINT };
  const { x, y, scale } = frameRegion(frame, size, turnDegrees, region);
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x) },
      { translateY: withTiming(y) },
      { scale: withTiming(scale) },
      { rotate: `${turnDegrees}deg` },
    ],
  }));
  const { line, wash } = MARKER[doubtful ? 'doubtful' : 'sure'];
  const margin = MARKER_MARGIN / scale;
  return (
    <Animated.View style={[size, placed]}>
      <StoredPhoto url={photo.uri} style={size} />
      {region && (
        <View
          testID="receipt-marker"
          className="absolute"
          style={{
            left: region.x * size.width - margin,
            top: region.y * size.height - margin,
            width: region.width * size.width + 2 * margin,
            height: region.height * size.height + 2 * margin,
            borderWidth: margin / 2,
            borderRadius: 1.5 * margin,
            borderColor: line,
            backgroundColor: wash + WASH_ALPHA,
          }}
        />
      )}
    </Animated.View>
  );
}
