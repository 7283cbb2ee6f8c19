import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // By default iOS 26 goes back on a right swipe anywhere on the screen, which
  // competes with swiping a row and panning a zoomed image.
  fullScreenGestureEnabled: false,
};
