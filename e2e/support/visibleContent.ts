import type { Locator, Page } from "@playwright/test";

import { lightPalette } from "../../mobile/src/theme/colors";

/**
 * Counts the elements that show whole, and under nothing else, while every list is at its start.
 * The scroll positions are restored before the next frame.
 */
export function countVisibleWithoutScrolling(locator: Locator): Promise<number> {
  return locator.evaluateAll((elements) => {
    const EDGE_INSET_PX = 2;
    const scrollPositions = [...document.querySelectorAll("*")]
      .filter((element) => element.scrollTop !== 0)
      .map((element) => [element, element.scrollTop] as const);
    for (const [element] of scrollPositions) element.scrollTop = 0;

    const visibleElements = elements.filter((element) => {
      const { left, width, top, bottom } = element.getBoundingClientRect();
      return [top + EDGE_INSET_PX, bottom - EDGE_INSET_PX].every((y) => {
        const topmost = document.elementFromPoint(left + width / 2, y);
        // A disabled control takes no pointer events, so the point then hits its parent.
        return element.contains(topmost) || topmost === element.parentElement;
      });
    });

    for (const [element, scrollTop] of scrollPositions) element.scrollTop = scrollTop;
    return visibleElements.length;
  });
}

/** Returns the filled buttons of the topmost screen or sheet, in the light palette. */
export async function findFilledButtons(page: Page): Promise<Locator[]> {
  const dialogs = page.getByRole("dialog");
  const layer = (await dialogs.count()) > 0 ? dialogs.last() : page;
  const buttons = layer.getByRole("button");
  const indexes = await buttons.evaluateAll(
    (elements, colors) => {
      const { style } = document.createElement("div");
      const filledColors = colors.map((color) => Object.assign(style, { color }).color);
      return elements.flatMap((element, index) =>
        filledColors.includes(getComputedStyle(element).backgroundColor) ? [index] : [],
      );
    },
    [lightPalette.primary, lightPalette.danger],
  );
  return indexes.map((index) => buttons.nth(index));
}
