/** Waits until the element is the hit target at its top and bottom edges; fails on timeout. */
export function expectUnobscured(page, selector) {
  return page.waitForFunction(query => {
    const element = document.querySelector(query);
    const { x, width, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every(y =>
      element.contains(document.elementFromPoint(x + width / 2, y)),
    );
  }, selector);
}
