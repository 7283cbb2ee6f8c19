import { render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { App } from '../../../App';
import { showToast } from '../../../src/components/Toast';
import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  queryButton,
} from '../../support/screenSteps';
import { createFakes } from '../../support/testContext';

afterEach(() => jest.restoreAllMocks());

test('a toast under the lock is neither reachable nor announced', async () => {
  const fakes = createFakes();
  const { appLifecycle, clock } = fakes.device;
  await renderUnlockedApp(fakes);
  await flushUpdates(() => {
    appLifecycle.setState('background');
    clock.suspend(6 * MINUTE_MS);
    appLifecycle.setState('active');
  });

  await flushUpdates(() => showToast({ text: 'Moved to Nordlicht' }));

  expect(
    screen.getByText('Moved to Nordlicht', { includeHiddenElements: true }),
  ).not.toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    'Moved to Nordlicht',
  );
});

describe('a crashed screen', () => {
  const crash = new Error('Rendering failed');

  async function crashPreview() {
    const fakes = createFakes();
    fakes.server.lawyer.addMessage({
      subject: 'Endurteil',
      files: [{ fileName: 'Urteil.pdf' }],
    });
    jest.spyOn(console, 'error').mockImplementation(noop);
    jest.spyOn(fakes.device.pdfView, 'Component').mockImplementation(() => {
      throw crash;
    });
    await renderUnlockedApp(fakes);
    await pressButton(/^Inbox/);
    await pressButton(/Endurteil/);
    await pressButton(/^Urteil.pdf/);
    return fakes.device;
  }

  test('is reported', async () => {
    const device = await crashPreview();
    expect(device.reportedCrashes).toEqual([crash]);
  });

  test('leads back to the folder list', async () => {
    await crashPreview();
    await pressButton('Back to start');
    expect(getButton(/^Inbox/)).toBeVisible();
  });
});

test('a remounted App does not start a second sync', async () => {
  const fakes = createFakes();
  const { device, server } = fakes;
  await renderUnlockedApp(fakes);
  screen.unmount();
  render(<App services={device.services} />);
  await screen.findByRole('button', { name: /^Inbox/ });
  server.requests.length = 0;

  await flushUpdates(() => device.clock.advance(30 * SECOND_MS));

  expect(server.getRequests('GET /changes')).toHaveLength(1);
});

test("Android's back button closes a sheet and keeps the screen", async () => {
  const backListeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      backListeners.add(listener as () => unknown);
      return { remove: () => backListeners.delete(listener as () => unknown) };
    });
  await renderUnlockedApp(createFakes());
  await pressButton('Settings');
  await pressButton('Clear cache');

  await flushUpdates(() =>
    [...backListeners].reverse().some(listener => listener()),
  );

  expect(queryButton('Cancel')).toBeNull();
  expect(getHeading('Settings')).toBeVisible();
});
