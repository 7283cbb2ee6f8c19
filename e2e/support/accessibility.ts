import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { waitForAnimations } from './animations';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function createAxeBuilder(page: Page): AxeBuilder {
  // Legacy mode saves opening a second page; the app has no frames to scan.
  return new AxeBuilder({ page }).setLegacyMode().exclude('.pdfViewer');
}

async function listViolations(builder: AxeBuilder): Promise<string[]> {
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Checks all WCAG AA rules, then the contrast in the other system theme. */
export async function checkAccessibility(page: Page): Promise<void> {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  await waitForAnimations(page);
  const violations = await listViolations(
    createAxeBuilder(page).withTags(WCAG_TAGS),
  );

  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await waitForAnimations(page);
  const contrastViolations = await listViolations(
    createAxeBuilder(page).withRules('color-contrast'),
  );
  await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });

  expect([...violations, ...contrastViolations], 'axe violations').toEqual([]);
}
