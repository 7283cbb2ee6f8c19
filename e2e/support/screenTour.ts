import type { Locator, Page } from '@playwright/test';

import type { DevBackend } from '../../dev/backend/devBackend';
import { waitForAnimations } from './animations';
import type { AppDriver } from './app';
import type { DeviceDriver } from './device';
import { createPdfFile } from './files';

type VisitScreen = (screenName: string) => Promise<void>;

interface TourFixtures {
  page: Page;
  app: AppDriver;
  device: DeviceDriver;
  backend: DevBackend;
}

/**
 * Walks from a fresh install through every screen and main sheet, with the
 * sample mail, in either language and at any window size.
 */
export class ScreenTour {
  private readonly page: Page;
  private readonly app: AppDriver;
  private readonly device: DeviceDriver;
  private readonly backend: DevBackend;

  constructor(
    { page, app, device, backend }: TourFixtures,
    private readonly onScreen: VisitScreen,
  ) {
    this.page = page;
    this.app = app;
    this.device = device;
    this.backend = backend;
  }

  async visitAllScreens(): Promise<void> {
    await this.visitSetup();
    await this.visitReading();
    await this.visitOfflineSorting();
    await this.visitSending();
    await this.visitSettings();
  }

  async visitSetup(): Promise<void> {
    const { app, device, page } = this;
    const { t } = app;
    const { lawyer } = this.backend.mailboxes;
    await this.backend.seedSampleMail();
    await device.updateSettings({ biometricsKind: 'face' });
    await app.open();
    await this.visitHeading('welcome', t('onboarding.welcome.title'));
    await this.tapButton(t('mailboxes.add'));
    await this.visitScreen(
      'scanner',
      page.getByText(t('onboarding.scanner.help')),
    );
    await device.scanCode(await lawyer.createTransferCode());
    await this.visitScreen('certificatePin', page.getByText(lawyer.safeId));
    await app.enterCertificatePin(lawyer.certificatePin);
    await this.visitHeading('appPin', t('onboarding.appPin.title'));
    await app.setUpPin();
    await this.visitHeading(
      'biometrics',
      t('onboarding.appPin.biometricsTitle'),
    );
    await this.tapButton(t('onboarding.appPin.skipBiometrics'));
  }

  async visitReading(): Promise<void> {
    const { app } = this;
    const { t } = app;
    const inbox = app.getButton(new RegExp(`^${t('folders.names.inbox')}, `));
    const judgmentRow = app.getButton(/, Endurteil vom /);
    const judgmentFile = app.getButton(/^Endurteil_/);
    await this.visitScreen('folders', inbox);
    await inbox.click();
    await this.visitScreen('inbox', judgmentRow);
    await judgmentRow.click();
    await this.visitScreen('message', judgmentFile);
    await judgmentFile.click();
    await this.visitScreen(
      'preview',
      app.getPdfView().getByText('IM NAMEN DES VOLKES'),
    );
    await this.tapButton(t('common.close'));

    await this.tapButton(t('receipts.reject.open'));
    await this.visitHeading('rejectReceipt', t('receipts.reject.title'));
    await this.tapButton(t('common.cancel'));
    await this.tapButton(t('receipts.confirm.title'));
    await this.visitHeading('confirmReceipt', t('receipts.confirm.title'));
  }

  /** Begins on the confirm sheet. */
  private async visitOfflineSorting(): Promise<void> {
    const { app, device } = this;
    const { t } = app;
    await device.setOffline(true);
    await this.tapButton(
      new RegExp(t('receipts.confirm.submit', { date: '.+' })),
    );
    await this.visitHeading(
      'answerNotSent',
      t('receipts.status.confirmedNotSent'),
    );
    await this.tapButton(t('messages.actions.move'));
    await this.visitHeading('move', t('messages.move.title', { count: 1 }));
    await this.tapButton(new RegExp(`^${t('folders.names.trash')}`));
    await this.visitScreen('offlineInbox', app.getButton(t('messages.undo')));

    await this.tapButton(new RegExp(`^${t('queue.failures.offline.title')}, `));
    await this.visitHeading('waitingActions', t('queue.title'));
    await device.setOffline(false);
    await this.visitHeading('nothingWaiting', t('queue.emptyTitle'));
    await this.tapButton(t('common.back'));
  }

  private async visitSending(): Promise<void> {
    const { app, device, page } = this;
    const { t } = app;
    const court = page.getByRole('checkbox', {
      name: t('directory.selectEntry', { name: 'Landgericht München II' }),
      exact: true,
    });
    await device.shareFilesWithApp([
      await createPdfFile('Klageschrift.pdf'),
      await createPdfFile('Anlage K 1 (Vertrag).pdf'),
    ]);
    await this.visitHeading(
      'incomingFiles',
      t('compose.incoming.title', { count: 2 }),
    );
    await this.tapButton(t('compose.titles.new'));
    await this.tapButton(t('compose.fields.addRecipient'));
    await page.getByRole('searchbox').fill('lg muenchen');
    await court.click();
    await this.visitScreen('directory', court);
    await this.tapButton(t('directory.addRecipients', { count: 1 }));
    await app
      .getField(t('compose.fields.subject'))
      .fill('Klage Nordlicht ./. Seeblick');
    await this.visitHeading('compose', t('compose.titles.new'));
    await this.tapButton(t('compose.send.action'));
    await this.visitHeading('review', t('compose.review.title'));
    await this.tapButton(t('compose.review.confirm'));
    await this.visitHeading('sentMessage', t('compose.status.sent'));
  }

  private async visitSettings(): Promise<void> {
    const { app, page } = this;
    const { t } = app;
    const { lawyer } = this.backend.mailboxes;
    await app.restart();
    await this.visitHeading('unlock', t('unlock.title'));
    await app.enterPin();
    await this.tapButton(t('settings.title'));
    await this.visitHeading('settings', t('settings.title'));
    await this.tapButton(t('settings.changePin.title'));
    await this.visitHeading('changePin', t('settings.changePin.current'));
    await this.tapButton(t('common.back'));
    await this.tapButton(new RegExp(`^${lawyer.name}`));
    await this.visitScreen('mailboxSettings', page.getByText(lawyer.safeId));
    await this.tapButton(t('common.back'));
    await this.tapButton(t('common.back'));
    await app.getSwitcher(lawyer).click();
    await this.visitHeading('switcher', t('mailboxes.title'));
  }

  private tapButton(name: string | RegExp): Promise<void> {
    return this.app.getButton(name).click();
  }

  private visitHeading(screenName: string, heading: string): Promise<void> {
    return this.visitScreen(screenName, this.app.getHeading(heading));
  }

  private async visitScreen(
    screenName: string,
    content: Locator,
  ): Promise<void> {
    await content.waitFor();
    await waitForAnimations(this.page);
    await this.onScreen(screenName);
  }
}
