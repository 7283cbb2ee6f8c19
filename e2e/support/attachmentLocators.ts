import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

/** The row of a file in a message or a draft. */
export function getFileRow(page: Page, fileName: string): Locator {
  const name = new RegExp(`^${escapeRegExp(fileName)},`);
  return page.getByRole('button', { name });
}

export function getPdfView(page: Page): Locator {
  return page.getByRole('document', { name: 'PDF' });
}
