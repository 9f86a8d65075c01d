import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../theme/usePalette';
import { IconButton } from '../kit';
import { StoredPhoto } from './StoredPhoto';

interface ZoomablePhotoProps {
  url: string;
  turnDegrees?: number;
  onSwipe?: (step: 1 | -1) => void;
}

const CLOSEST = 6;
const ZOOM_STEP = 2;
const SWIPE_DISTANCE = 60;
// A phone decodes a picture at the size of its view, so the view is laid out large and scaled down.
const DETAIL = 2;

/** Fills its parent. Pinch, drag and double tap, with buttons for a mouse or a screen reader. */
export function ZoomablePhoto({ url, turnDegrees = 0, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [turn, setTurn] = useState(turnDegrees);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const withinEdges = (offset: number, side: number): number => {
    'worklet';
    const slack = (side * (scale.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  };
  const zoomBy = (factor: number, aroundX = 0, aroundY = 0): void => {
    'worklet';
    const reached = clamp(scale.get() * factor, 1, CLOSEST) / scale.get();
    x.set(withTiming((x.get() - aroundX) * reached + aroundX));
    y.set(withTiming((y.get() - aroundY) * reached + aroundY));
    scale.set(withTiming(scale.get() * reached));
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const reached = clamp(scale.get() * scaleChange, 1, CLOSEST) / scale.get();
      x.set(x.get() * reached + (focalX - width / 2) * (1 - reached));
      y.set(y.get() * reached + (focalY - height / 2) * (1 - reached));
      scale.set(scale.get() * reached);
    }),
    Gesture.Pan()
      .onChange(({ changeX, changeY }) => {
        x.set(withinEdges(x.get() + changeX, width));
        y.set(withinEdges(y.get() + changeY, height));
      })
      .onEnd(({ translationX }) => {
        if (onSwipe && scale.get() < 1.05 && Math.abs(translationX) > SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd((tap) => zoomBy(scale.get() > 1.05 ? 0 : 3, tap.x - width / 2, tap.y - height / 2)),
  );
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinEdges(x.get(), width) },
      { translateY: withinEdges(y.get(), height) },
      { scale: scale.get() / DETAIL },
      { rotate: `${turn}deg` },
    ],
  }));
  const [across, down] = turn % 180 === 0 ? [width, height] : [height, width];

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: palette.photoBackdrop }}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector gesture={gestures}>
        <View collapsable={false} className="absolute inset-0 items-center justify-center">
          <Animated.View style={placed}>
            <StoredPhoto
              url={url}
              contentFit="contain"
              style={{ width: across * DETAIL, height: down * DETAIL }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 flex-row gap-3 self-center">
        <IconButton
          onDisc
          icon="magnify-minus-outline"
          label={t('photos.viewer.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          onDisc
          icon="magnify-plus-outline"
          label={t('photos.viewer.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          onDisc
          icon="rotate-right"
          label={t('photos.viewer.turn')}
          onPress={() => setTurn((turn + 90) % 360)}
        />
      </View>
    </View>
  );
}
