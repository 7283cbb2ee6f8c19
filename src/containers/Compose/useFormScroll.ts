import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

import type { DraftAttachment } from '../../models/attachments';

/** Keeps the body's label in view above it. */
const LABEL_HEIGHT = 32;

interface FormScroll {
  listRef: RefObject<FlashListRef<DraftAttachment> | null>;
  /** The header of the list, which holds the fields. */
  formRef: RefObject<View | null>;
  bodyRef: RefObject<TextInput | null>;
  scrollToTop: () => void;
  scrollToFocusedBody: () => void;
}

/** iOS does not scroll a focused multiline input clear of the keyboard. */
export function useFormScroll(): FormScroll {
  const listRef = useRef<FlashListRef<DraftAttachment>>(null);
  const formRef = useRef<View>(null);
  const bodyRef = useRef<TextInput>(null);

  const scrollToFocusedBody = useCallback((): void => {
    const body = bodyRef.current;
    if (Keyboard.isVisible() && body?.isFocused() && formRef.current) {
      body.measureLayout(formRef.current, (_left, top) =>
        listRef.current?.scrollToOffset({
          offset: top - LABEL_HEIGHT,
          animated: true,
        }),
      );
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedBody,
    );
    return () => subscription.remove();
  }, [scrollToFocusedBody]);

  return {
    listRef,
    formRef,
    bodyRef,
    scrollToTop: () => listRef.current?.scrollToTop({ animated: true }),
    scrollToFocusedBody,
  };
}
