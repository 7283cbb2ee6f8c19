import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/constants/time';
import type { FileFixture } from '../../fakes/fileFixture';
import { spendTimeInBackground } from '../../support/lockSteps';
import { enterPin, flushUpdates } from '../../support/renderApp';
import { enterText, getHeading, pressButton } from '../../support/screenSteps';
import type { Fakes } from '../../support/testContext';
import { APP_PIN } from '../../support/testStore';
import { openMessageWithFiles } from './messageScreen';

const JUDGMENT = { fileName: 'Urteil.pdf', content: '%PDF Urteil' };
const MINUTES = { fileName: 'Protokoll.pdf', content: '%PDF Protokoll' };

let device: Fakes['device'];

async function openPreview(first: FileFixture, ...others: FileFixture[]) {
  ({ device } = await openMessageWithFiles([first, ...others]));
  await pressButton(new RegExp(`^${first.fileName},`));
}

function getPlainTexts() {
  const contents = [...device.files.getContents('/cache').values()];
  return contents.map(bytes => Buffer.from(bytes).toString());
}

function getPdfProps() {
  return device.pdfView.getProps();
}

async function submitText(label: string, text: string, buttonName: string) {
  await enterText(label, text);
  await pressButton(buttonName);
}

describe('a PDF', () => {
  beforeEach(async () => {
    await openPreview(JUDGMENT);
    await flushUpdates(() => getPdfProps().onLoad(14));
  });

  test('counts its pages while it scrolls', async () => {
    await flushUpdates(() => getPdfProps().onPageChange(3));

    expect(screen.getByText('3 / 14')).toBeOnTheScreen();
  });

  test('jumps to a page', async () => {
    await pressButton(/^Page 1 of 14/);

    await submitText('Page (1 to 14)', '9', 'Go');

    expect(getPdfProps().page).toBe(9);
  });

  test.each(['0', '15', '1.5', 'x'])(
    'refuses to jump to page %s',
    async text => {
      await pressButton(/^Page 1 of 14/);

      await submitText('Page (1 to 14)', text, 'Go');

      expect(
        screen.getByText('Enter a number from 1 to 14.'),
      ).toBeOnTheScreen();
      expect(getPdfProps().page).toBe(1);
    },
  );

  test('zooms without a gesture', async () => {
    await pressButton('Zoom in');

    expect(getPdfProps().scale).toBe(1.5);
  });

  test('leaves no plain copy when it is closed', async () => {
    await pressButton('Close');

    expect(getPlainTexts()).toEqual([]);
  });

  test('has no plain copy while locked, and returns at the same page', async () => {
    await flushUpdates(() => getPdfProps().onPageChange(5));

    await flushUpdates(() => spendTimeInBackground(device, 6 * MINUTE_MS));
    expect(getPlainTexts()).toEqual([]);

    await enterPin(APP_PIN);
    expect(getPlainTexts()).toEqual([JUDGMENT.content]);
    expect(getPdfProps().page).toBe(5);
  });
});

describe('a locked PDF', () => {
  beforeEach(async () => {
    await openPreview(JUDGMENT);
    await flushUpdates(() => getPdfProps().onError('password_required'));
    await submitText('Password', ' Prüfung ', 'Open PDF');
  });

  test('is opened with the password exactly as typed', () => {
    expect(getPdfProps().password).toBe(' Prüfung ');
  });

  test('asks again after a wrong password', async () => {
    await flushUpdates(() => getPdfProps().onError('password_required'));

    expect(screen.getByText('That password is not correct.')).toBeOnTheScreen();
  });
});

test('a damaged PDF says so and still opens in another app', async () => {
  await openPreview(JUDGMENT);
  await flushUpdates(() => getPdfProps().onError('damaged'));
  expect(screen.getByText('This PDF is damaged')).toBeOnTheScreen();

  await pressButton('Open in…');
  await pressButton('Continue');

  expect(device.sharing.sharedFiles).toHaveLength(1);
});

test('another type shows its type in words and its size', async () => {
  await openPreview({ fileName: 'Vertrag.docx', content: 'PK\x03\x04' });

  expect(screen.getByText('Preview not available')).toBeOnTheScreen();
  expect(screen.getByText('Text document · 4 B')).toBeOnTheScreen();
});

test('an image that the system cannot decode has no preview', async () => {
  await openPreview({ fileName: 'Scan.tif', content: 'II*\0' });

  fireEvent(screen.getByRole('img', { name: 'Scan.tif' }), 'error');

  expect(screen.getByText('Preview not available')).toBeOnTheScreen();
});

test('F5: an empty PDF is not given to the PDF view', async () => {
  await openPreview({ ...JUDGMENT, content: '' });

  expect(screen.getByText('This file is empty')).toBeOnTheScreen();
  expect(device.pdfView.isMounted()).toBe(false);
});

test('"Next file" skips signatures and keeps only the copy in view', async () => {
  await openPreview(JUDGMENT, { fileName: 'Urteil.pdf.p7s' }, MINUTES);

  await pressButton('Next file');

  expect(screen.getByText('File 2 of 2')).toBeOnTheScreen();
  expect(getPlainTexts()).toEqual([MINUTES.content]);
});

test('a file that is not available offline opens when the connection returns', async () => {
  ({ device } = await openMessageWithFiles([JUDGMENT]));
  await flushUpdates(() => device.network.setConnected(false));
  await pressButton(/^Urteil.pdf,/);
  expect(getHeading('Not available offline')).toBeOnTheScreen();

  await flushUpdates(() => device.network.setConnected(true));

  expect(device.pdfView.isMounted()).toBe(true);
});

test('a previewed document can later leave offline together with its signature', async () => {
  await openPreview(JUDGMENT, {
    fileName: 'Urteil.pdf.p7s',
    content: 'signature',
  });
  await flushUpdates(() => device.network.setConnected(false));

  await pressButton('More actions for this file');
  await pressButton(/^Open file and signature in…/);
  await pressButton('Continue');

  expect(device.sharing.sharedFiles).toHaveLength(2);
});
