import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function listSeriousViolations(page: Page) {
  // Legacy mode skips the blank page that axe otherwise opens to reach cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Scans the page in light and dark. A finding fails the test without stopping it. */
export async function expectNoSeriousViolations(page: Page, screenName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The app receives the change of scheme with the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect.soft(await listSeriousViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
  }
}
