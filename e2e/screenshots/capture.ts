import path from 'node:path';
import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { findLayoutProblems } from '../support/layoutAudit';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const ANIMATION_TIMEOUT_MS = 800;

/** Saves the screen as `build/screenshots/<project>/<name>.png`, and audits its layout. */
export async function captureScreen(
  { page }: AppDriver,
  name: string,
  { auditsLayout = true } = {},
) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
  if (auditsLayout) {
    expect.soft(await findLayoutProblems(page), name).toEqual([]);
  }
}

export async function scrollToText(app: AppDriver, text: string | RegExp) {
  await app
    .getText(text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}
