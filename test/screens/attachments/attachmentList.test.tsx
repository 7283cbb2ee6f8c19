import { fireEvent, screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';

import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { AttachmentCache } from '../../../src/core/attachments/attachmentCache';
import { spendTimeInBackground } from '../../support/lockSteps';
import { flushUpdates } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import { openMessageWithFiles } from './messageScreen';

const DOWNLOAD_ROUTE = 'GET /attachments/:id';
const JUDGMENT = { fileName: 'Urteil.pdf', content: '%PDF-1.7' };
const SIGNATURE = { fileName: 'Urteil.pdf.p7s', content: 'signature' };
const MINUTES = { fileName: 'Protokoll.pdf' };

function getSharedNames({ device }: Fakes) {
  return device.sharing.sharedFiles.map(file => file.fileName);
}

function getJudgmentRow() {
  return getButton(/^Urteil.pdf,/);
}

async function chooseFileAction(name: string | RegExp) {
  await pressButton('Actions for Urteil.pdf');
  await pressButton(name);
}

describe('a row', () => {
  test('reads as name, type, size, signature and state', async () => {
    await openMessageWithFiles([JUDGMENT, SIGNATURE]);

    expect(getJudgmentRow()).toHaveAccessibleName(
      'Urteil.pdf, PDF document, 8 B, with .p7s, not loaded',
    );
    expect(screen.queryByText(SIGNATURE.fileName)).toBeNull();
  });

  test('F5: lists a file of zero bytes as empty', async () => {
    await openMessageWithFiles([{ ...JUDGMENT, content: '' }]);

    expect(getJudgmentRow()).toHaveAccessibleName(/Empty file$/);
  });

  test('says that an uncached file is not available offline', async () => {
    const { device } = await openMessageWithFiles([JUDGMENT]);

    await flushUpdates(() => device.network.setConnected(false));

    expect(getJudgmentRow()).toHaveAccessibleName(/Not available offline$/);
  });

  test('cancels its download', async () => {
    const { server } = await openMessageWithFiles([JUDGMENT]);
    server.holdRequests(DOWNLOAD_ROUTE);
    await pressButton(/^Save for offline/);
    expect(getJudgmentRow()).toHaveAccessibleName(/0 B of 8 B$/);

    await pressButton('Cancel loading Urteil.pdf');

    expect(getJudgmentRow()).toHaveAccessibleName(/not loaded$/);
  });

  test('retries a failed download', async () => {
    const { server } = await openMessageWithFiles([JUDGMENT]);
    server.failRequests(DOWNLOAD_ROUTE, 'unavailable', { times: 1 });
    await pressButton(/^Save for offline/);
    expect(getJudgmentRow()).toHaveAccessibleName(/Could not be loaded$/);

    await pressButton('Load Urteil.pdf again');

    expect(getJudgmentRow()).toHaveAccessibleName(/, available offline$/);
  });
});

test('of 1,000 attachments only those near the viewport are rendered', async () => {
  await openMessageWithFiles(
    range(1_000).map(index => ({ fileName: `Anlage_${index}.pdf` })),
  );

  expect(screen.getByText('1,000 attachments')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Anlage_/).length).toBeLessThan(50);
});

describe('"Open in…"', () => {
  test('shows the hint the first time only', async () => {
    const fakes = await openMessageWithFiles([JUDGMENT]);
    await chooseFileAction('Open in…');
    expect(screen.getByText('Bring your changes back')).toBeOnTheScreen();
    await pressButton('Continue');

    await chooseFileAction('Open in…');

    expect(getSharedNames(fakes)).toEqual(['Urteil.pdf', 'Urteil.pdf']);
  });

  test('for all files includes the signatures', async () => {
    const fakes = await openMessageWithFiles([JUDGMENT, SIGNATURE, MINUTES]);

    await pressButton('Open all in…');
    await pressButton('Continue');

    expect(getSharedNames(fakes)).toEqual([
      'Urteil.pdf',
      'Urteil.pdf.p7s',
      'Protokoll.pdf',
    ]);
  });

  test('for a selection takes the selected documents and their signatures', async () => {
    const fakes = await openMessageWithFiles([JUDGMENT, SIGNATURE, MINUTES]);
    await pressButton('Actions for all attachments');
    await pressButton('Select files');

    fireEvent.press(screen.getByRole('checkbox', { name: /^Urteil.pdf/ }));
    await pressButton('Open in…');
    await pressButton('Continue');

    expect(getSharedNames(fakes)).toEqual(['Urteil.pdf', 'Urteil.pdf.p7s']);
  });

  test('explains why an uncached file does not open offline', async () => {
    const { device } = await openMessageWithFiles([JUDGMENT]);
    await flushUpdates(() => device.network.setConnected(false));

    await chooseFileAction('Open in…');
    await pressButton('Continue');

    expect(
      screen.getByText(/^Not available offline\. Try again/),
    ).toBeOnTheScreen();
  });

  test('can be cancelled while the file loads', async () => {
    const fakes = await openMessageWithFiles([JUDGMENT]);
    const releaseDownload = fakes.server.holdRequests(DOWNLOAD_ROUTE);
    await chooseFileAction('Open in…');
    await pressButton('Continue');
    await flushUpdates(() => fakes.device.clock.advance(SECOND_MS));

    await pressButton('Cancel');
    await flushUpdates(releaseDownload);

    expect(getSharedNames(fakes)).toEqual([]);
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  test('does not open the share sheet once the app has locked', async () => {
    const fakes = await openMessageWithFiles([JUDGMENT]);
    const releaseDownload = fakes.server.holdRequests(DOWNLOAD_ROUTE);
    await chooseFileAction('Open in…');
    await pressButton('Continue');

    await flushUpdates(() =>
      spendTimeInBackground(fakes.device, 6 * MINUTE_MS),
    );
    await flushUpdates(releaseDownload);

    expect(getSharedNames(fakes)).toEqual([]);
  });
});

describe('"Open with"', () => {
  test('says so when no app fits', async () => {
    const { device } = await openMessageWithFiles([JUDGMENT]);
    device.sharing.hasViewerApp = false;

    await chooseFileAction(/^Open with/);
    await pressButton('Continue');

    expect(screen.getByText(/^No app on this device/)).toBeOnTheScreen();
  });

  test('is not offered where the system has no such chooser', async () => {
    const fakes = createFakes();
    fakes.device.sharing.viewFile = null;
    await openMessageWithFiles([JUDGMENT], fakes);

    await pressButton('Actions for Urteil.pdf');

    expect(screen.getByText('Open in…')).toBeOnTheScreen();
    expect(screen.queryByText('Open with')).toBeNull();
  });
});

describe('"Save"', () => {
  test('confirms that the file was saved', async () => {
    const { device } = await openMessageWithFiles([JUDGMENT]);

    await chooseFileAction(/^Save/);

    expect(device.sharing.savedFiles).toMatchObject([
      { fileName: 'Urteil.pdf' },
    ]);
    expect(screen.getByText('Saved to Files')).toBeOnTheScreen();
  });

  test('says nothing when it is cancelled', async () => {
    const { device } = await openMessageWithFiles([JUDGMENT]);
    device.sharing.isSaveCancelled = true;

    await chooseFileAction(/^Save/);

    expect(screen.queryByText(/Saved to Files|Try again/)).toBeNull();
  });
});

test('a shortened list in the confirm sheet still counts every unopened document', async () => {
  const fakes = createFakes();
  const files = range(7).map(index => ({ fileName: `K${index}.pdf` }));
  await openMessageWithFiles(files, fakes, 'pending');
  await pressButton('Actions for K0.pdf');
  await pressButton(/^Save/);

  await pressButton('Confirm receipt');

  expect(screen.getAllByText('Not opened')).toHaveLength(3);
  expect(screen.getByText('4 more documents')).toBeOnTheScreen();
  expect(screen.getByText('3 not opened')).toBeOnTheScreen();
});

test('"Save for offline" is offered before the state of the files is known', async () => {
  const loadFileStates = jest
    .spyOn(AttachmentCache.prototype, 'loadFileStates')
    .mockReturnValue(new Promise(noop));
  await openMessageWithFiles([JUDGMENT, MINUTES]);
  loadFileStates.mockRestore();

  await pressButton('Actions for all attachments');

  expect(getButton('Save for offline')).toBeEnabled();
});
