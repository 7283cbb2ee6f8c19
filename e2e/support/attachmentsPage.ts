import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

/** A message's attachment list and the preview, in English. */
export class AttachmentsPage {
  readonly pdf: Locator;

  constructor(private readonly page: Page) {
    this.pdf = page.getByRole('document', { name: 'PDF' });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getRow(fileName: string): Locator {
    return this.getButton(new RegExp(`^${escapeRegExp(fileName)},`));
  }

  /** From the folder list. */
  async openMessage(subject: string, folderName = 'Inbox'): Promise<void> {
    await this.getButton(new RegExp(`^${folderName}`)).click();
    await this.getButton(new RegExp(`, ${subject},`)).click();
  }
}
