import { useContext, useMemo } from 'react';

import {
  type ConfirmationOptions,
  ConfirmationSheet,
} from './ConfirmationSheet';
import { type MenuItem, type MenuOptions, MenuSheet } from './MenuSheet';
import { SheetContext, type SheetController } from './SheetProvider';
import { type TextPromptOptions, TextPromptSheet } from './TextPromptSheet';

interface Sheets extends SheetController {
  showMenu: (options: MenuOptions) => void;
  showTextPrompt: (options: TextPromptOptions) => void;
  askConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

function createSheets(controller: SheetController): Sheets {
  const { showSheet } = controller;
  return {
    ...controller,
    showMenu: options => {
      void showSheet<MenuItem>(close => (
        <MenuSheet {...options} onClose={close} />
      )).then(item => item?.onPress());
    },
    showTextPrompt: options => {
      void showSheet(close => <TextPromptSheet {...options} onClose={close} />);
    },
    askConfirmation: async options => {
      const isConfirmed = await showSheet<boolean>(close => (
        <ConfirmationSheet {...options} onClose={close} />
      ));
      return isConfirmed ?? false;
    },
  };
}

export function useSheets(): Sheets {
  const controller = useContext(SheetContext);
  if (!controller) {
    throw new Error('useSheets requires a SheetProvider');
  }
  return useMemo(() => createSheets(controller), [controller]);
}
