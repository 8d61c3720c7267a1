import { AxeBuilder } from '@axe-core/playwright';

import { buildTranslation } from '@/i18n/buildTranslation';

/** A translation key or an unfilled placeholder, as i18next shows them, or a value that was never set. */
const UNTRANSLATED_TEXT = new RegExp(
  `\\b(${Object.keys(buildTranslation('en')).join('|')})\\.(?!xlsx|csv)[a-z]\\w+|\\{\\{|\\bundefined\\b|\\bNaN\\b`,
  'g',
);

export async function findUntranslatedText(page) {
  return (await page.locator('body').ariaSnapshot()).match(UNTRANSLATED_TEXT) ?? [];
}

/** Text and controls that reach past the side of the screen, outside a horizontal scroller. */
export function findHorizontalOverflow(page) {
  return page.evaluate(() => {
    const isInScroller = (element) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
    return [...document.querySelectorAll('html, [dir=auto], [role=button], button, input, textarea')]
      .filter((element) => !element.closest('[aria-hidden=true]') && !isInScroller(element.parentElement))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          left < -1 ||
          right > innerWidth + 1 ||
          (element === document.documentElement && element.scrollWidth > innerWidth)
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent.slice(0, 80));
  });
}

export async function findSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // These two are about a browser's tab title and keyboard scrolling, which a phone app has neither of.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}
