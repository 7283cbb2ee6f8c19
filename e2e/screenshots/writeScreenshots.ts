import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ColorScheme } from '../../src/styles/colors';
import { waitForAnimations } from '../support/animations';
import { ScreenTour } from '../support/screenTour';
import { expect, test } from '../support/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const GAP = 28;

interface Picture {
  fileName: string;
  viewport: { width: number; height: number };
  columnCount: number;
  /** The screens of the tour to show, each with its colour scheme. */
  screens: Record<string, ColorScheme>;
}

const PICTURES: Picture[] = [
  {
    fileName: 'phone.png',
    viewport: { width: 412, height: 915 },
    columnCount: 4,
    screens: {
      folders: 'light',
      inbox: 'dark',
      message: 'light',
      confirmReceipt: 'dark',
    },
  },
  {
    fileName: 'tablet.png',
    viewport: { width: 1280, height: 880 },
    columnCount: 1,
    screens: { message: 'light' },
  },
];

async function captureScreen(
  page: Page,
  colorScheme: ColorScheme,
): Promise<Buffer> {
  await page.emulateMedia({ colorScheme });
  await waitForAnimations(page);
  return page.screenshot();
}

async function writePicture(
  page: Page,
  { fileName, viewport, columnCount }: Picture,
  images: Buffer[],
): Promise<void> {
  await page.setContent(`
    <style>
      main { display: inline-grid; gap: ${GAP}px; padding: ${GAP}px; background: #c8cdd6;
             grid-template-columns: repeat(${columnCount}, ${viewport.width}px); }
      img { width: 100%; border-radius: 20px; box-shadow: 0 4px 16px #0003; }
    </style>
    <main>
      ${images.map(image => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}
    </main>`);
  await page
    .locator('main')
    .screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}

for (const picture of PICTURES) {
  test.describe(() => {
    test.use({ viewport: picture.viewport });

    test(picture.fileName, async ({ page, app, device, backend }) => {
      const images: Buffer[] = [];
      const tour = new ScreenTour(
        { page, app, device, backend },
        async screenName => {
          const colorScheme = picture.screens[screenName];
          if (colorScheme) {
            images.push(await captureScreen(page, colorScheme));
          }
        },
      );

      await tour.visitSetup();
      await tour.visitReading();

      expect(images).toHaveLength(Object.keys(picture.screens).length);
      await writePicture(await page.context().newPage(), picture, images);
    });
  });
}
