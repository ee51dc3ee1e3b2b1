// Playwright runs these functions in the page, so each is self-contained.
/* eslint-env browser */

/** Runs `ruleIds`, or axe's default rules, and lists the serious violations. */
export async function findAxeViolations(ruleIds) {
  const { passes, violations } = await window.axe.run({
    runOnly: ruleIds,
    resultTypes: ['violations'],
  });
  if (!passes.some(rule => rule.id === 'color-contrast')) {
    throw new Error(
      'No element passed color-contrast. An overlay may cover the text.',
    );
  }
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

export function waitForNextFrame() {
  return new Promise(requestAnimationFrame);
}

/** True if the page colour from useThemeColors equals the stylesheet's. */
export function isThemeApplied() {
  const [propColor, classColor] = [
    '#root [style*=background-color]',
    '.bg-page',
  ].map(
    selector =>
      getComputedStyle(document.querySelector(selector)).backgroundColor,
  );
  return propColor === classColor;
}

export function isOpaque(element) {
  for (let current = element; current; current = current.parentElement) {
    if (getComputedStyle(current).opacity !== '1') {
      return false;
    }
  }
  return true;
}

/** Paper keeps a closed modal mounted, without pointer events, until it has faded out. */
export function countClosingModals(modals) {
  return modals.filter(
    modal => getComputedStyle(modal).pointerEvents === 'none',
  ).length;
}

export function findOverflowingElements(elements) {
  const horizontalScrollers = elements.filter(
    element => getComputedStyle(element).overflowX === 'auto',
  );
  return elements
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
    })
    .filter(
      element =>
        !horizontalScrollers.some(scroller =>
          scroller.contains(element.parentElement),
        ),
    )
    .map(element => element.textContent || element.outerHTML);
}

export function findSmallTargets(elements, minSize) {
  return elements
    .filter(
      element => Math.min(element.offsetWidth, element.offsetHeight) < minSize,
    )
    .map(
      element =>
        `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}x${element.offsetHeight}`,
    );
}
