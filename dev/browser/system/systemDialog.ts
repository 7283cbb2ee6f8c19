import type { GlyphName } from '../Glyph';
import { createObservableValue } from '../observableValue';

interface SystemDialog<Choice extends string> {
  title: string;
  icon: GlyphName;
  lines: string[];
  choices: Choice[];
  cancelLabel?: string;
}

interface OpenSystemDialog extends SystemDialog<string> {
  close: (choice: string | null) => void;
}

export const openSystemDialog = createObservableValue<OpenSystemDialog | null>(
  null,
);

/** Stands in for a screen of the phone's system. Null means cancelled. */
export function showSystemDialog<Choice extends string>(
  dialog: SystemDialog<Choice>,
): Promise<Choice | null> {
  openSystemDialog.get()?.close(null);
  return new Promise(resolve => {
    openSystemDialog.set({
      ...dialog,
      close: label => {
        openSystemDialog.set(null);
        resolve(dialog.choices.find(choice => choice === label) ?? null);
      },
    });
  });
}
