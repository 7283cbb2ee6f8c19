import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { SECOND_MS } from '../constants/time';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../styles/Icon';
import { Text } from '../styles/Text';
import { Spinner } from './Spinner';

const SHORT_DURATION_MS = 3.5 * SECOND_MS;
const LONG_DURATION_MS = 8 * SECOND_MS;
/** Clears bottom bars and floating buttons. */
const BOTTOM_OFFSET = 92;
/** Clears the header's buttons. */
const TOP_OFFSET = 64;

interface ToastOptions {
  text: string;
  isError?: boolean;
  /** Shows a spinner, and stays until it is hidden or replaced. */
  isBusy?: boolean;
  action?: { label: string; onPress: () => void };
}

export function hideToast(): void {
  Toast.hide();
}

function ToastPill({ text, isError, isBusy, action }: ToastOptions): ReactNode {
  useAnnouncement(text);
  const handleAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className="min-h-12 max-w-[92%] flex-row items-center gap-2 rounded-3xl bg-ink px-4"
    >
      {isBusy ? (
        <Spinner color="surface" />
      ) : (
        <Icon
          name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
          size={20}
          color="surface"
        />
      )}
      <Text weight="semibold" color="surface" className="shrink py-3">
        {text}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={handleAction}
          className="min-h-11 justify-center pl-3 pr-1 active:opacity-60"
        >
          <Text weight="extrabold" color="surface" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader finds it.
  pill: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastPill {...props} />,
};

export function showToast(options: ToastOptions): void {
  const needsTime = options.isError === true || options.action !== undefined;
  Toast.show({
    props: options,
    // The library keeps a bottom toast above the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    autoHide: !options.isBusy,
    visibilityTime: needsTime ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** Shows `text` with a spinner while `task` runs. */
export async function runWithBusyToast(
  text: string,
  task: () => Promise<void>,
): Promise<void> {
  showToast({ text, isBusy: true });
  // `task` can block the thread, so the toast must be painted first.
  await new Promise(requestAnimationFrame);
  await task().finally(hideToast);
}

export function ToastHost(): ReactNode {
  const { bottom, top } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="pill"
      topOffset={top + TOP_OFFSET}
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}
