import type { Page } from "@playwright/test";

/** Lists visible text that leaves the screen sideways or is cut off without an ellipsis. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const element = walker.currentNode.parentElement!;
      const text = walker.currentNode.textContent!.trim();
      const isShown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
      if (!text || !isShown || element.closest("[aria-hidden=true], textarea")) continue;

      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const textBox = range.getBoundingClientRect();
      for (
        let ancestor: HTMLElement | null = element;
        ancestor;
        ancestor = ancestor.parentElement
      ) {
        const style = getComputedStyle(ancestor);
        const isIntended =
          style.textOverflow === "ellipsis" ||
          (style.overflowX === "auto" && style.overflowY === "hidden");
        if (isIntended) break;
        const box = ancestor.getBoundingClientRect();
        if (
          style.overflowX !== "visible" &&
          (textBox.right > box.right + 1 || textBox.left < box.left - 1)
        ) {
          problems.push(text);
          break;
        }
      }
    }
    return problems;
  });
}

/** Imitates a phone's 200% text size, with the lower limits that the tab bar and headings set. */
export function doubleTextSize(page: Page): Promise<void> {
  return page.evaluate(() => {
    const textElements = [
      ...document.querySelectorAll<HTMLElement>("[dir], input, textarea"),
    ].filter((element) => !element.closest("[aria-hidden=true]") && element.style.fontSize);
    for (const element of textElements) {
      const factor = element.closest("[role=tab]")
        ? 1.2
        : element.closest("[role=heading]")
          ? 1.5
          : 2;
      element.style.fontSize = `${parseFloat(element.style.fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(element.style.lineHeight) * factor}px`;
    }
  });
}

/** Waits until requests, fonts, images and transitions have left the page unchanged for a moment. */
export async function waitUntilSettled(
  page: Page,
  countPendingRequests: () => number,
): Promise<void> {
  const QUIET_PERIOD_MS = 200;
  const MAX_WAIT_MS = 1500;
  for (let attempt = 0; attempt < 20; attempt++) {
    await page.evaluate(
      async ([quietPeriodMs, maxWaitMs]) => {
        await new Promise((resolve) => {
          let timer = setTimeout(resolve, quietPeriodMs);
          setTimeout(resolve, maxWaitMs);
          new MutationObserver(() => {
            clearTimeout(timer);
            timer = setTimeout(resolve, quietPeriodMs);
          }).observe(document.body, { childList: true, subtree: true });
        });
        await document.fonts.ready;
      },
      [QUIET_PERIOD_MS, MAX_WAIT_MS],
    );
    if (countPendingRequests() === 0) return;
  }
}
