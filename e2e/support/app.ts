import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DevMailbox } from '../../dev/backend/devMailbox';
import { createI18n } from '../../src/i18n/createI18n';
import { checkAccessibility } from './accessibility';
import type { DeviceDriver } from './device';
import { ScreenLocators } from './screenLocators';

export const APP_PIN = '246810';

const MIN_TABLET_WIDTH = 700;

interface StartOptions {
  /** Added in reverse order, so that the first one ends up active. */
  mailboxes?: DevMailbox[];
  biometrics?: boolean;
}

/** The steps through the app's screens that many flows begin with. */
export class AppDriver extends ScreenLocators {
  /** The app's texts in the test's locale. */
  readonly t: TFunction;

  constructor(
    page: Page,
    private readonly device: DeviceDriver,
    private readonly defaultMailbox: DevMailbox,
    locale: string,
  ) {
    super(page);
    this.t = createI18n([locale]).t;
  }

  get isTablet(): boolean {
    return (this.page.viewportSize()?.width ?? 0) >= MIN_TABLET_WIDTH;
  }

  /** Launches a fresh install, which shows Welcome. */
  async open(): Promise<void> {
    await this.device.launchApp();
    await expect(this.getButton(this.t('mailboxes.add'))).toBeVisible();
  }

  /** Sets up a fresh install and ends, unlocked, on the folder list. */
  async start({
    mailboxes = [],
    biometrics = false,
  }: StartOptions = {}): Promise<void> {
    const [firstMailbox = this.defaultMailbox, ...furtherMailboxes] =
      mailboxes.toReversed();
    await this.device.updateSettings({
      biometricsKind: biometrics ? 'face' : null,
    });
    await this.open();
    await this.getButton(this.t('mailboxes.add')).click();
    await this.addMailbox(firstMailbox);
    await this.setUpPin();
    if (biometrics) {
      await this.getButton(this.t('onboarding.appPin.useBiometrics')).click();
      await this.device.answerBiometricPrompt(true);
    }

    let activeMailbox = firstMailbox;
    for (const mailbox of furtherMailboxes) {
      await this.getSwitcher(activeMailbox).click();
      await this.getButton(this.t('mailboxes.add')).click();
      await this.addMailbox(mailbox);
      activeMailbox = mailbox;
    }
    await expect(this.getSwitcher(activeMailbox)).toBeVisible();
    await expect(
      this.page.getByRole('button', { name: this.t('folders.names.trash') }),
    ).toBeVisible();
  }

  /** From the scanner: scans a fresh code and enters the certificate's PIN. */
  async addMailbox(mailbox: DevMailbox): Promise<void> {
    await this.device.scanCode(await mailbox.createTransferCode());
    await this.enterCertificatePin(mailbox.certificatePin);
  }

  async enterCertificatePin(certificatePin: string): Promise<void> {
    await this.page
      .getByLabel(this.t('onboarding.certificatePin.label'), { exact: true })
      .fill(certificatePin);
    await this.getButton(this.t('onboarding.certificatePin.submit')).click();
  }

  async setUpPin(): Promise<void> {
    await this.getHeading(this.t('onboarding.appPin.title')).waitFor();
    await this.typePin();
    await this.getHeading(this.t('unlock.repeatPin')).waitFor();
    await this.typePin();
  }

  async enterPin(pin = APP_PIN): Promise<void> {
    for (const digit of pin) {
      await this.getButton(digit).click();
    }
  }

  /** A cold start, which ends on the lock screen. */
  restart(): Promise<void> {
    return this.device.launchApp();
  }

  async restartAndUnlock(): Promise<void> {
    await this.restart();
    await this.typePin();
    await expect(this.getHeading(this.t('unlock.title'))).toBeHidden();
  }

  async switchMailbox(active: DevMailbox, target: DevMailbox): Promise<void> {
    await this.getSwitcher(active).click();
    await this.getButton(new RegExp(`^${target.name}`)).click();
    await this.getSwitcher(target).waitFor();
  }

  checkAccessibility(): Promise<void> {
    return checkAccessibility(this.page);
  }

  getSwitcher({ name }: DevMailbox): Locator {
    return this.page.getByRole('button', {
      name: this.t('mailboxes.switcher', { name }),
    });
  }

  /** As with a hardware keyboard, which is quicker than the taps of `enterPin`. */
  private typePin(): Promise<void> {
    return this.page.getByLabel(/^PIN, /).fill(APP_PIN);
  }
}
