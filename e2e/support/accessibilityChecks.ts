import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;
const CONTROL_SELECTOR =
  'a[href], button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab]';
/** Twelve bars cannot each be 44 px wide. Selecting one shows full-size buttons that step between them. */
const CHART_BAR_SELECTOR = '[role=group][aria-label^="Ride time by"] button';
/** In an ARIA snapshot, a control's name follows its role in quotes. */
const UNNAMED_CONTROL_PATTERN = /^ *- (button|checkbox|link|radio|slider|switch|tab|textbox)\b(?! ["/]).*$/gm;

/** Runs axe's default rules on the phone's screen, and describes each serious or critical violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid="phone-screen"]')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export async function findUnnamedControls(screen: Locator): Promise<string[]> {
  return (await screen.ariaSnapshot()).match(UNNAMED_CONTROL_PATTERN) ?? [];
}

/** Describes each reachable control, except a chart's bar, whose width or height is under `MIN_TARGET_SIZE_PX`. */
export async function findSmallTargets(screen: Locator): Promise<string[]> {
  const targets = await screen
    .locator(`:is(${CONTROL_SELECTOR}):not(${CHART_BAR_SELECTOR})`)
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .map((element) => ({
          name: element.ariaLabel ?? element.textContent,
          width: Math.round(element.getBoundingClientRect().width),
          height: Math.round(element.getBoundingClientRect().height),
        })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE_PX)
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
}
