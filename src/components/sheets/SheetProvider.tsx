import { once } from 'es-toolkit';
import {
  createContext,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { hideToast } from '../Toast';
import { SheetFrame } from './SheetFrame';

type RenderSheet<Result> = (close: (result?: Result) => void) => ReactNode;

export interface SheetController {
  /** Resolves with the argument of `close`, or undefined if dismissed. */
  showSheet: <Result = void>(
    renderSheet: RenderSheet<Result>,
  ) => Promise<Result | undefined>;
  dismissAllSheets: () => void;
}

interface SheetEntry {
  id: number;
  content: ReactNode;
  isOpen: boolean;
  dismiss: () => void;
  remove: () => void;
}

export const SheetContext = createContext<SheetController | null>(null);

/** Sheets outlive their opener, so a layout change keeps what was typed. */
export function SheetProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const nextIdRef = useRef(0);
  const dismissersRef = useRef(new Map<number, () => void>());

  const animateOut = useCallback((id: number): void => {
    Keyboard.dismiss();
    dismissersRef.current.delete(id);
    setSheets(all =>
      all.map(sheet => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
    );
  }, []);

  const controller = useMemo<SheetController>(
    () => ({
      showSheet: <Result,>(renderSheet: RenderSheet<Result>) =>
        new Promise<Result | undefined>(resolve => {
          const id = nextIdRef.current++;
          const close = once((result?: Result): void => {
            animateOut(id);
            resolve(result);
          });
          const dismiss = (): void => close();
          const remove = (): void =>
            setSheets(all => all.filter(sheet => sheet.id !== id));
          const content = renderSheet(close);
          Keyboard.dismiss();
          // A toast would cover the sheet's buttons.
          hideToast();
          dismissersRef.current.set(id, dismiss);
          setSheets(all => [
            ...all,
            { id, content, isOpen: true, dismiss, remove },
          ]);
        }),
      dismissAllSheets: () =>
        dismissersRef.current.forEach(dismiss => dismiss()),
    }),
    [animateOut],
  );

  const topSheet = sheets.filter(sheet => sheet.isOpen).at(-1);
  useBackHandler(topSheet?.dismiss);

  return (
    <SheetContext value={controller}>
      <View
        collapsable={false}
        aria-hidden={topSheet !== undefined}
        className="flex-1"
      >
        {children}
      </View>
      {sheets.map(sheet => (
        <View
          key={sheet.id}
          // A flattened view would block no touch and get no escape gesture.
          collapsable={false}
          aria-hidden={sheet !== topSheet}
          pointerEvents={sheet.isOpen ? 'auto' : 'none'}
          onAccessibilityEscape={sheet.dismiss}
          className="absolute inset-0"
        >
          <SheetFrame
            isOpen={sheet.isOpen}
            onDismiss={sheet.dismiss}
            onHidden={sheet.remove}
          >
            {sheet.content}
          </SheetFrame>
        </View>
      ))}
    </SheetContext>
  );
}
