import { expect } from "./test";

const SCROLL_DISTANCE = 1200;

export function scrollToTop(locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = "32px";
    element.scrollIntoView({ block: "start" });
  });
}

/** Scrolls the visible list until `topElement` is out of view. */
export async function scrollListPast(page, topElement) {
  await topElement.hover();
  await page.mouse.wheel(0, SCROLL_DISTANCE);
  await expect(topElement).not.toBeInViewport();
}

/** Waits for a visible list that can scroll, and is at its top. */
export async function expectListAtTop(page) {
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.querySelectorAll("div")]
          .filter(
            (element) =>
              element.scrollHeight > element.clientHeight &&
              getComputedStyle(element).overflowY === "auto" &&
              !element.closest("[aria-hidden=true]")
          )
          .map(({ scrollTop }) => scrollTop)
      )
    )
    .toEqual([0]);
}
