import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

type Name = string | RegExp;

/** Finds controls by role and accessible name; a string must match exactly. */
export class ScreenLocators {
  constructor(protected readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getAlert(textPart: string): Locator {
    return this.page.getByRole('alert').filter({ hasText: textPart });
  }

  /** The checkbox of a directory entry. */
  getEntryCheckbox(entryName: string): Locator {
    return this.page.getByRole('checkbox', {
      name: `Select ${entryName}`,
      exact: true,
    });
  }

  /** The row of a file in a message or a draft. */
  getFileRow(fileName: string): Locator {
    return this.getButton(new RegExp(`^${escapeRegExp(fileName)},`));
  }

  getPdfView(): Locator {
    return this.page.getByRole('document', { name: 'PDF' });
  }
}
