import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { cssInterop } from 'nativewind';
import type { ComponentType, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE } from '../styles/Text';
import { useTheme } from '../styles/ThemeProvider';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

const SheetTextInput = cssInterop(
  BottomSheetTextInput as ComponentType<TextInputProps>,
  { className: 'style' },
);

/** A bare, themed input. Inside a sheet it keeps the sheet above the keyboard. */
export function TextInput({ className, ...props }: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // No line height: iOS would shift single-line text off centre.
      className={clsx(
        'min-w-0 font-medium text-[16px] text-ink outline-none',
        className,
      )}
      {...props}
    />
  );
}
