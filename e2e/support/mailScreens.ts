import type { Locator, Page } from '@playwright/test';

import { waitForAnimations } from './animations';
import type { AppDriver } from './app';
import { ScreenLocators } from './screenLocators';

const SWIPE_DISTANCE = 170;

type SwipeDirection = 'left' | 'right';

/** Steps through the mail panes that work in the stacked and the split layout. */
export class MailScreens extends ScreenLocators {
  constructor(
    page: Page,
    private readonly app: AppDriver,
  ) {
    super(page);
  }

  getRow(subject: string): Locator {
    return this.page.getByRole('button', { name: `, ${subject}, ` });
  }

  /** Matches a folder's button with or without its unread count. */
  getFolder(name: string): Locator {
    return this.getButton(new RegExp(`^${name}(,|$)`));
  }

  async openFolder(name: string): Promise<void> {
    await this.getFolder(name).click();
    await this.getHeading(name).waitFor();
  }

  async openMessage(subject: string): Promise<void> {
    await this.getRow(subject).click();
    await this.getHeading(subject).waitFor();
  }

  /** A split layout already shows the previous pane. */
  async showPreviousPane(): Promise<void> {
    if (!this.app.isTablet) {
      await this.getButton('Back').click();
    }
  }

  async confirmReceipt(): Promise<void> {
    await this.getButton('Confirm receipt').click();
    await this.getButton(/^Confirm as of/).click();
  }

  async swipeRow(row: Locator, direction: SwipeDirection): Promise<void> {
    await this.dragRow(row, direction);
    await this.page.mouse.up();
    await waitForAnimations(this.page);
  }

  /** Leaves the mouse button down. */
  async dragRow(row: Locator, direction: SwipeDirection): Promise<void> {
    const { mouse } = this.page;
    await row.hover();
    const center = await this.getCenter(row);
    const distance = direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
    await mouse.down();
    await mouse.move(center.x + distance, center.y, { steps: 8 });
  }

  getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    return locator.evaluate(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
  }
}
