import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomSpacer } from '../BottomSpacer';

const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const MAX_WIDTH = 520;
const TOP_GAP = 24;

// The library's own parts carry English accessibility labels, so ours replace them.

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        accessible={false}
        accessibilityRole={null}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View pointerEvents="none" style={style}>
      <View className="flex-1 rounded-t-3xl border-x border-t border-line bg-canvas" />
    </View>
  );
}

function Handle(): ReactNode {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-muted opacity-50" />
    </View>
  );
}

interface SheetFrameProps {
  isOpen: boolean;
  /** The user swiped the sheet away or tapped the backdrop. */
  onDismiss: () => void;
  /** The closed sheet is off screen and can be unmounted. */
  onHidden: () => void;
  children: ReactNode;
}

export function SheetFrame({
  isOpen,
  onDismiss,
  onHidden,
  children,
}: SheetFrameProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const hasAppearedRef = useRef(false);
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (isOpen) {
      return undefined;
    }
    // Before its first layout the library ignores `forceClose`, and slides in.
    if (!hasAppearedRef.current) {
      onHidden();
      return undefined;
    }
    sheetRef.current?.forceClose();
    const timer = setTimeout(onHidden, SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, onHidden]);

  const handleAnimate = useCallback((): void => {
    hasAppearedRef.current = true;
  }, []);

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      topInset={top + TOP_GAP}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onAnimate={handleAnimate}
      onClose={onDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {children}
        <BottomSpacer />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
