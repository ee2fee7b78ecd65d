import axe from 'axe-core';
import {expect} from './test';

const controls =
  'input:not([type=file]), textarea, a[href], button, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox], [role=slider]';

/** Controls too small for a thumb, and content that runs off the side with no way to scroll to it. */
function layoutFaults(selector) {
  const faults = [];
  const named = element =>
    (element.getAttribute('aria-label') ?? element.textContent).slice(0, 40);
  const shown = element =>
    element.checkVisibility({visibilityProperty: true}) &&
    !element.closest('[aria-hidden=true], svg');
  const scrollsSideways = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  for (const element of [
    ...document.querySelectorAll(`${selector}, [dir=auto]`),
  ].filter(shown)) {
    const {width, height, left, right} = element.getBoundingClientRect();
    if (element.matches(selector) && Math.min(width, height) < 43.5) {
      faults.push(`${named(element)}: only ${width} × ${height}`);
    }
    if (
      (left < -1 || right > window.innerWidth + 1) &&
      !scrollsSideways(element)
    ) {
      faults.push(`${named(element)}: off the screen`);
    }
  }
  return faults;
}

/** Checks the screen as it stands for serious accessibility faults, small targets and overflow. */
export async function audit(page, screen) {
  await page.evaluate(axe.source);
  await expect.soft
    .poll(
      async () => [
        ...(await page.evaluate(layoutFaults, controls)),
        ...(await page.evaluate(async () =>
          (await window.axe.run()).violations
            .filter(({impact}) => impact === 'serious' || impact === 'critical')
            .flatMap(({id, nodes}) =>
              nodes.map(({html}) => `${id}: ${html.slice(0, 200)}`),
            ),
        )),
      ],
      {message: screen, timeout: 8_000},
    )
    .toEqual([]);
}
