import { runTour, TOURS } from '../../dev/screenshots/runTour';
import { expect, test } from '../support/fixtures';

const LIMITS = { minTargetSize: 48, minFontSize: 12 };

/** Runs in the page. Returns a message for each visible control or text that breaks a rule. */
function findViolations({ minTargetSize, minFontSize }) {
  function checkElements(selector, rules) {
    return [...document.querySelectorAll(selector)]
      .filter((element) => element.offsetHeight > 0 && !element.ariaHidden)
      .flatMap((element) =>
        Object.keys(rules)
          .filter((ruleName) => !rules[ruleName](element))
          .map((ruleName) => `${ruleName} fails for "${element.ariaLabel ?? element.textContent}"`),
      );
  }
  const isOnScreen = (element) => element.getBoundingClientRect().right <= window.innerWidth;

  return [
    ...checkElements('input, textarea, select, [tabindex="0"], [role="button"]', {
      hasLabel: (element) => element.ariaLabel,
      hasRole: (element) => element.role || element.tagName !== 'DIV',
      isLargeEnough: (element) =>
        Math.min(element.offsetWidth, element.offsetHeight) >= minTargetSize,
      isOnScreen,
    }),
    ...checkElements('[dir="auto"], input, textarea', {
      isReadable: (element) => parseFloat(getComputedStyle(element).fontSize) >= minFontSize,
      isOnScreen,
    }),
  ];
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`every state of the ${tourName} tour is accessible, also with large text`, ({ page }) => {
    test.slow();
    return runTour(page, tour, {
      displayNames: ['small-phone', 'large-text'],
      async inspectState({ stateName, displayName }) {
        const violations = await page.evaluate(findViolations, LIMITS);
        expect.soft(violations, `${stateName} on ${displayName}`).toEqual([]);
      },
    });
  });
}
