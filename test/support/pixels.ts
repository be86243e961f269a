export const YELLOW = [255, 214, 10];
export const OK_GREEN = [4, 120, 87];

const CHANNEL_TOLERANCE = 24;

/** `png` is a decoded pngjs image, and `color` is `[red, green, blue]`. */
export function hasColorAt(png, x, y, color) {
  const offset = 4 * (Math.floor(y) * png.width + Math.floor(x));
  return color.every(
    (value, index) => Math.abs(png.data[offset + index] - value) <= CHANNEL_TOLERANCE,
  );
}

/** The bounding box and the count of the pixels of `color` within `region`. */
export function measureColor(png, color, region = {}) {
  const { left = 0, top = 0, right = png.width, bottom = png.height } = region;
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity, pixelCount: 0 };
  for (let y = Math.floor(top); y < bottom; y += 1) {
    for (let x = Math.floor(left); x < right; x += 1) {
      if (hasColorAt(png, x, y, color)) {
        box.left = Math.min(box.left, x);
        box.top = Math.min(box.top, y);
        box.right = Math.max(box.right, x + 1);
        box.bottom = y + 1;
        box.pixelCount += 1;
      }
    }
  }
  return { ...box, center: { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 } };
}
