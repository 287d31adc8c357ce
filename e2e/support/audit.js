import { AxeBuilder } from '@axe-core/playwright';
import { MIN_TARGET_SIZE } from '../../src/theme/tokens';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// A phone scrolls by touch; this rule is about a desktop keyboard.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(
      ({ id, nodes: [node] }) =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)} ${node.failureSummary}`,
    );
}

export function findSmallTargets(page) {
  return page
    .locator('button, input, [role=button], [role=tab], [role=radio], [role=switch]')
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            (control) =>
              `target ${control.offsetWidth}x${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Finds a translation key or a missing value that is shown as text. */
export async function findRawText(page) {
  const text = await page.locator('body').innerText();
  return text.match(/^[a-z]\w+(\.\w+)+$|\bundefined\b|\bNaN\b|\{\{\w+\}\}/gm) ?? [];
}
