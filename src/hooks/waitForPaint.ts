/** Resolves after the frame that shows the current React state has been painted. */
export function waitForPaint(): Promise<unknown> {
  return new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
