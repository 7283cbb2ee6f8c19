import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ZoomButtons } from './ZoomButtons';
import {
  IDENTITY_TRANSFORM,
  scaleImage,
  type Size,
  translateImage,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;
/** Android otherwise decodes a local image at the view's size, too coarse to zoom. */
const ANDROID_DECODING = {
  resizeMethod: 'resize',
  resizeMultiplier: 2,
} as const;

interface ImagePreviewProps {
  uri: string;
  label: string;
  onShown: () => void;
  onUnreadable: () => void;
}

export function ImagePreview({
  uri,
  label,
  onShown,
  onUnreadable,
}: ImagePreviewProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [imageAspectRatio, setImageAspectRatio] = useState(1);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const layout = { viewport, imageAspectRatio };

  useEffect(() => {
    // `onError` of the image reports a file that cannot be decoded.
    Image.getSize(
      uri,
      (width, height) => setImageAspectRatio(width / height),
      noop,
    );
  }, [uri]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX, y: focalY };
    transform.set(scaleImage(transform.get(), scaleChange, focalPoint, layout));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const delta = { x: changeX, y: changeY };
      transform.set(translateImage(transform.get(), delta, layout));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(tap => {
      const target =
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : scaleImage(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, tap, layout);
      transform.set(withTiming(target));
    });

  const handleZoom = (factor: number): void => {
    const centre = { x: viewport.width / 2, y: viewport.height / 2 };
    transform.set(
      withTiming(scaleImage(transform.get(), factor, centre, layout)),
    );
  };

  return (
    <View className="flex-1 bg-inset">
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          onLayout={event => setViewport(event.nativeEvent.layout)}
          className="flex-1 overflow-hidden"
        >
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              {...ANDROID_DECODING}
              onLoad={onShown}
              onError={onUnreadable}
              className="flex-1"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons onZoom={handleZoom} />
    </View>
  );
}
