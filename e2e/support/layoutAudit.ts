import type { Page } from '@playwright/test';

/** Returns each visible control that lacks a name or a 44-point target, and each clipped text. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isExposed = (element: HTMLElement) =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const getName = (element: HTMLElement) =>
      element.getAttribute('aria-label') || element.innerText;
    const selectExposed = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(isExposed);

    function isInHorizontalScroller(element: HTMLElement | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement))
      );
    }

    function isClipped(element: HTMLElement): boolean {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
    }

    const controls = selectExposed(
      '[role=button], [role=radio], [role=switch], [role=tab], input, textarea',
    );
    return [
      ...controls
        .filter(control => !getName(control))
        .map(control => `no name: ${control.outerHTML.slice(0, 120)}`),
      ...controls
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(control => `small target: ${getName(control)}`),
      ...[...controls, ...selectExposed('[dir=auto]')]
        .filter(isClipped)
        .map(element => `clipped: ${getName(element)}`),
    ];
  });
}
