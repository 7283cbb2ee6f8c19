import { screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/constants/time';
import type { FileFixture } from '../../fakes/fileFixture';
import { spendTimeInBackground } from '../../support/lockSteps';
import {
  enterPin,
  flushUpdates,
  renderUnlockedApp,
} from '../../support/renderApp';
import {
  enterText,
  getButton,
  pressButton,
  queryButton,
} from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import { APP_PIN } from '../../support/testStore';
import { setWindowWidth } from '../../support/windowSize';
import { addFiles, getSheet } from './composeSteps';

let fakes: Fakes;

beforeEach(async () => {
  fakes = createFakes();
  fakes.server.limits = { maxAttachments: 10, maxTotalBytes: 1_000_000 };
  await renderUnlockedApp(fakes);
  await pressButton('Compose');
});

describe('field errors', () => {
  test('Send without a recipient shows the error at the recipients field', async () => {
    await pressButton('Send');

    expect(
      within(screen.getByLabelText('To')).getByText(
        'Add at least one recipient',
      ),
    ).toBeOnTheScreen();
  });

  test('a missing subject is no error before Send', () => {
    expect(screen.queryByText('Enter a subject')).toBeNull();
  });

  test('typing a subject ends its error', async () => {
    await pressButton('Send');
    expect(screen.getByText('Enter a subject')).toBeOnTheScreen();

    await enterText('Subject', 'Klage');

    expect(screen.queryByText('Enter a subject')).toBeNull();
  });

  test('a subject that is too long is kept whole and reported at once', async () => {
    await enterText('Subject', 'x'.repeat(300));

    expect(screen.getByDisplayValue('x'.repeat(300))).toBeOnTheScreen();
    expect(
      screen.getByText('At most 255 characters, now 300'),
    ).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  beforeEach(() => enterText('Message', 'Namens des Klägers'));

  test('S4: is whole after the app locks', async () => {
    await flushUpdates(() =>
      spendTimeInBackground(fakes.device, 6 * MINUTE_MS),
    );
    await enterPin(APP_PIN);

    expect(screen.getByDisplayValue('Namens des Klägers')).toBeOnTheScreen();
  });

  test('S4: is whole after a rotation', async () => {
    await flushUpdates(() => setWindowWidth(844));

    expect(screen.getByDisplayValue('Namens des Klägers')).toBeOnTheScreen();
  });

  test('does not read as saved on a full disk', async () => {
    fakes.device.disk.isFull = true;

    await enterText('Subject', 'Klage');

    expect(screen.getByText('This draft is not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Draft saved')).toBeNull();
  });
});

describe('leaving', () => {
  test('an untouched message asks nothing and leaves no draft', async () => {
    await pressButton('Close');

    expect(getButton('Drafts')).toBeOnTheScreen();
    expect(queryButton('Drafts, 1 draft')).toBeNull();
  });

  test('with Keep draft lists it in Drafts', async () => {
    await enterText('Subject', 'Klage');

    await pressButton('Close');
    await pressButton('Keep draft');

    expect(getButton('Drafts, 1 draft')).toBeOnTheScreen();
  });

  test('with Discard draft deletes it', async () => {
    await enterText('Subject', 'Klage');

    await pressButton('Close');
    await pressButton('Discard draft');
    await pressButton(/^Drafts/);

    expect(screen.getByText('No messages in this folder')).toBeOnTheScreen();
  });

  test('can be called off', async () => {
    await enterText('Subject', 'Klage');

    await pressButton('Close');
    await pressButton('Continue editing');

    expect(screen.getByDisplayValue('Klage')).toBeOnTheScreen();
  });
});

describe('files', () => {
  async function openPicker() {
    let selectFiles!: (files: FileFixture[]) => void;
    fakes.device.pickers.queueSelection(
      new Promise(resolve => (selectFiles = resolve)),
    );
    await pressButton('Add files');
    return selectFiles;
  }

  test('L4: a file picked after 6 minutes is in the draft after the unlock', async () => {
    const selectFiles = await openPicker();

    await flushUpdates(() =>
      spendTimeInBackground(fakes.device, 6 * MINUTE_MS),
    );
    await flushUpdates(() => selectFiles([{ fileName: 'Klage.pdf' }]));
    await enterPin(APP_PIN);

    expect(getButton(/^Klage\.pdf, /)).toBeOnTheScreen();
  });

  test('Send is disabled until the picker has handed over its files', async () => {
    await openPicker();

    expect(getButton('Send')).toBeDisabled();
  });

  test('a cancelled picker enables Send again', async () => {
    await addFiles(fakes, []);

    expect(getButton('Send')).toBeEnabled();
  });

  test('one that is too large is named with the limit', async () => {
    await addFiles(fakes, [
      { fileName: 'Akte.pdf', content: new Uint8Array(1_000_001) },
    ]);

    expect(
      getSheet('1 file was not attached').getByText(
        'The message would be larger than 1 MB',
      ),
    ).toBeOnTheScreen();
  });

  test('no plain copy stays, whether attached or not', async () => {
    await addFiles(fakes, [
      { fileName: 'Klage.pdf' },
      { fileName: 'Akte.pdf', content: new Uint8Array(1_000_001) },
    ]);

    expect(fakes.device.files.getContents('/tmp').size).toBe(0);
  });

  test('one of several photos can be removed', async () => {
    fakes.device.pickers.queueSelection([
      { fileName: 'IMG_1.jpg' },
      { fileName: 'IMG_2.jpg' },
    ]);
    await pressButton('Add photos');

    await pressButton('Remove file IMG_1.jpg');

    expect(queryButton(/^IMG_1\.jpg, /)).toBeNull();
    expect(getButton(/^IMG_2\.jpg, /)).toBeOnTheScreen();
  });

  describe('with an attached PDF', () => {
    beforeEach(() => addFiles(fakes, [{ fileName: 'Scan.pdf' }]));

    test('it can be previewed', async () => {
      await pressButton(/^Scan\.pdf, /);
      await pressButton('Preview');

      expect(fakes.device.pdfView.isMounted()).toBe(true);
    });

    test('it can be renamed', async () => {
      await pressButton(/^Scan\.pdf, /);
      await pressButton('Rename');
      await enterText('File name', 'Klage.pdf');
      await pressButton('Rename');

      expect(getButton(/^Klage\.pdf, /)).toBeOnTheScreen();
    });

    test('Keep both numbers a second file of that name', async () => {
      await addFiles(fakes, [{ fileName: 'Scan.pdf' }]);

      await pressButton('Keep both');

      expect(getButton(/^Scan_2\.pdf, /)).toBeOnTheScreen();
    });

    test('Replace keeps only the second file of that name', async () => {
      await addFiles(fakes, [{ fileName: 'Scan.pdf', content: 'new' }]);

      await pressButton('Replace');

      expect(screen.getByText('1 attachment')).toBeOnTheScreen();
      expect(getButton('Scan.pdf, 3 B')).toBeOnTheScreen();
    });
  });
});
