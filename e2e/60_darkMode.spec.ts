import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { AppDriver } from './support/app';
import { ScreenTour } from './support/screenTour';
import { expect, test } from './support/test';

const BYTES_PER_PIXEL = 4;
/** Every background of the light theme is above this in all three channels. */
const MIN_LIGHT_CHANNEL = 200;
/** White text stays under this share; a light header exceeds it. */
const MAX_LIGHT_PIXEL_SHARE = 0.04;

/** Leaves out PDF pages, the camera picture, and toasts, which are inverted. */
async function getLightPixelShare(page: Page, app: AppDriver): Promise<number> {
  const mask = [
    app.getPdfView(),
    page.getByRole('status'),
    page.getByRole('group', { name: 'Test codes' }),
  ];
  const { data, width, height } = PNG.sync.read(
    await page.screenshot({ mask, maskColor: 'black' }),
  );
  let lightPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    const minChannel = Math.min(
      data.readUInt8(offset),
      data.readUInt8(offset + 1),
      data.readUInt8(offset + 2),
    );
    if (minChannel > MIN_LIGHT_CHANNEL) {
      lightPixelCount++;
    }
  }
  return lightPixelCount / (width * height);
}

test.use({ colorScheme: 'dark' });

test('Acceptance check 12: with the system set to dark, every screen is dark and readable', async ({
  page,
  app,
  device,
  backend,
}) => {
  test.slow();
  const tour = new ScreenTour({ page, app, device, backend }, screenName =>
    test.step(screenName, async () => {
      expect(await getLightPixelShare(page, app)).toBeLessThan(
        MAX_LIGHT_PIXEL_SHARE,
      );
      await app.checkAccessibility();
    }),
  );

  await tour.visitAllScreens();
});
