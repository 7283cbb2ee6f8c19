import type { Page } from '@playwright/test';

const FRAME_LIMITS = { idleFrameCount: 6, maxFrameCount: 90 };

/**
 * Reanimated animates by changing the DOM on every frame. Resolves after some
 * frames without a change, or at `maxFrameCount` for an endless animation.
 */
export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(async ({ idleFrameCount, maxFrameCount }) => {
    let frameIndex = 0;
    let lastFrameIndex = idleFrameCount;
    const observer = new MutationObserver(() => {
      lastFrameIndex = Math.min(frameIndex + idleFrameCount, maxFrameCount);
    });
    observer.observe(document, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    for (; frameIndex < lastFrameIndex; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
    await document.fonts.ready;
  }, FRAME_LIMITS);
}
