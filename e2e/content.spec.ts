import { questionLoaders } from '../content/dist';
import { manifest } from '../src/modules/content/contentPack';
import { SUBJECTS } from '../src/types/content';
import { expect, test } from './support/fixtures';

const CHUNK_IDS = [
  ...Object.keys(questionLoaders),
  ...SUBJECTS.map(subject => `lessons/${subject}`),
  ...manifest.decks.map(deck => `decks/${deck.id}`),
];

test.use({ viewport: { width: 320, height: 568 } });

/** Runs in the page, on one gallery item after another. */
function findRenderingProblems(items: HTMLElement[]): string[] {
  const rawMarkupPattern = /[\\`^*]|\]\(|^#|&[a-z]+;|\$[a-z]/m;
  const minFormulaScale = 0.7;

  return items.flatMap(item => {
    const overflowingElements = [...item.querySelectorAll('div')].filter(
      element =>
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).overflowX !== 'auto',
    );
    const shrunkenFormulas = [...item.querySelectorAll('svg')].filter(svg => {
      const { width, height } = svg.viewBox.baseVal;
      return svg.clientWidth / svg.clientHeight / (width / height) < minFormulaScale;
    });
    return [
      rawMarkupPattern.test(item.innerText) &&
        `raw markup "${rawMarkupPattern.exec(item.innerText)}"`,
      overflowingElements.length > 0 &&
        `overflow at "${overflowingElements.at(-1).innerText.slice(0, 40)}"`,
      shrunkenFormulas.length > 0 && 'a formula is too wide to read',
    ]
      .filter(Boolean)
      .map(problem => `${item.dataset.testid}: ${problem}`);
  });
}

for (const chunkId of CHUNK_IDS) {
  test(`${chunkId} renders at 320 points without raw markup or clipping`, async ({
    app: { page },
  }) => {
    await page.goto(`/gallery/?chunk=${chunkId}`);
    const items = page.getByTestId(/./);
    await items.first().waitFor();
    await page.evaluate(() => document.fonts.ready);

    expect(await items.evaluateAll(findRenderingProblems)).toEqual([]);
  });
}
