import axe from 'axe-core';
import { uniq } from 'lodash';
import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE_PX = 44;
/** Covered screens, and whatever lies behind a sheet. */
const HIDDEN_SELECTOR = '[aria-hidden="true"]';
const CONTROL_SELECTOR =
  'input, textarea, button, [role="button"], [role="link"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';
/** react-native-web sets `dir` on each outermost `Text`. */
const TEXT_SELECTOR = ':is(div, h1)[dir]';

/** The rules that carry over to a phone: accessible names and text contrast. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

function locateExposedElements(page: Page, selector: string) {
  return page
    .locator(`#root :is(${selector}):not(${HIDDEN_SELECTOR}, ${HIDDEN_SELECTOR} *)`)
    .filter({ visible: true });
}

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(
    async ({ rules, exclude }) => {
      const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(
        { include: '#root', exclude },
        { runOnly: rules, elementRef: true },
      );
      return violations.flatMap(({ help, nodes }) =>
        nodes.map(({ element, html }) => `${help}: "${element?.innerText.trim() || html}"`),
      );
    },
    { rules: AXE_RULES, exclude: HIDDEN_SELECTOR },
  );
}

/** axe's own rule accepts a small target that has free space around it. */
function findSmallTargets(page: Page): Promise<string[]> {
  return locateExposedElements(page, CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ offsetWidth, offsetHeight, ariaLabel, innerText }) =>
            `Touch target of ${offsetWidth} x ${offsetHeight} px: "${ariaLabel ?? innerText}"`,
        ),
    MIN_TARGET_SIZE_PX,
  );
}

function findOverflowingTexts(page: Page): Promise<string[]> {
  return locateExposedElements(page, TEXT_SELECTOR).evaluateAll((texts: HTMLElement[]) =>
    texts
      .filter((text) => {
        for (let parent = text.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowX === 'auto') return false;
        }
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > document.body.clientWidth + 1;
      })
      .map(({ innerText }) => `Text overflows the window: "${innerText}"`),
  );
}

function findBrokenWords(page: Page): Promise<string[]> {
  return locateExposedElements(page, TEXT_SELECTOR).evaluateAll((texts) =>
    texts.flatMap((text) => {
      const findings: string[] = [];
      const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        for (const { 0: word, index } of node.textContent!.matchAll(/\p{L}+/gu)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
          if (lineTops.size > 1) findings.push(`Word is broken across lines: "${word}"`);
        }
      }
      return findings;
    }),
  );
}

/** Returns one line for each accessibility or layout defect of the screen that is showing. */
export async function auditPage(page: Page): Promise<string[]> {
  const checks = [findAxeViolations, findSmallTargets, findOverflowingTexts, findBrokenWords];
  return uniq((await Promise.all(checks.map((check) => check(page)))).flat());
}
