import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { HeaderButton } from '@/components/header';
import { useTranslation } from '@/locales/use-translation';

import { ModalToolbar } from './full-screen-modal';
import { clampOffset, getMaxScale, INITIAL_ZOOM, scaleAroundFocus, type Zoom } from './zoom';

const BUTTON_FACTOR = 2;
const DOUBLE_TAP_FACTOR = 3;

interface ZoomableImageProps {
  uri: string;
  label: string;
  aspectRatio: number;
}

/** Zooms by pinch, double tap or buttons, and pans by drag. */
export function ZoomableImage({ uri, label, aspectRatio }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(INITIAL_ZOOM);
  const maxScale = getMaxScale(viewport, aspectRatio);

  function calculateZoom(factor: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
    return clampOffset(scaleAroundFocus(zoom.get(), factor, focus, maxScale), viewport, aspectRatio);
  }

  function zoomAroundCentre(factor: number): void {
    zoom.set(withTiming(calculateZoom(factor, viewport.width / 2, viewport.height / 2)));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(calculateZoom(scaleChange, focalX, focalY));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, viewport, aspectRatio));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: ({ x, y }) => {
      'worklet';
      const target = zoom.get().scale > 1 ? INITIAL_ZOOM : calculateZoom(DOUBLE_TAP_FACTOR, x, y);
      zoom.set(withTiming({ ...target }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      {/* The detector's view is not transformed, so that focal points are in viewport coordinates. */}
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden bg-scrim"
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[{ flex: 1 }, transformStyle]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              // By default Android may decode the image at the view's size, which zooming then blurs.
              resizeMethod="none"
              style={{ flex: 1 }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ModalToolbar>
        <View className="flex-row justify-center gap-4">
          <HeaderButton
            icon="zoom-out"
            label={t('expenses.viewer.zoomOut')}
            onPress={() => zoomAroundCentre(1 / BUTTON_FACTOR)}
          />
          <HeaderButton
            icon="zoom-in"
            label={t('expenses.viewer.zoomIn')}
            onPress={() => zoomAroundCentre(BUTTON_FACTOR)}
          />
        </View>
      </ModalToolbar>
    </>
  );
}
