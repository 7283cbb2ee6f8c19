import type { Locator, Page } from '@playwright/test';

import { ScreenLocators } from './screenLocators';

/** The Compose screen and its sheets, in English. */
export class ComposePage extends ScreenLocators {
  readonly reviewSheet: Locator;
  /** The heading of the delivery panel, which opens after a send. */
  readonly deliveredHeading: Locator;

  constructor(page: Page) {
    super(page);
    this.reviewSheet = page.getByRole('dialog', { name: 'Check and send' });
    this.deliveredHeading = page.getByRole('heading', { name: 'Delivered' });
  }

  /** From the folder list. */
  async startMessage(recipientName: string, subject: string): Promise<void> {
    await this.getButton('Compose').click();
    await this.addRecipient(recipientName);
    await this.getField('Subject').fill(subject);
  }

  async addRecipient(name: string): Promise<void> {
    await this.getButton('Add recipient').click();
    await this.pickFromDirectory(name);
  }

  async pickFromDirectory(name: string): Promise<void> {
    await this.page
      .getByRole('searchbox', { name: 'Search the directory' })
      .fill(name);
    await this.getEntryCheckbox(name).click();
    await this.getButton('Add 1 recipient').click();
  }

  /** Taps Send and confirms the review sheet. */
  async sendMessage(): Promise<void> {
    await this.getButton('Send').click();
    await this.getButton('Send now').click();
  }
}
