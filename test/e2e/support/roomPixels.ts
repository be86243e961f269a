import { PNG } from 'pngjs';

const COLOR_TOLERANCE = 12;

/** The front face of a post, and the fixture, in the simulated room. */
export const POST_COLOR = '#CC8033';
export const FIXTURE_COLOR = '#009999';

export async function captureViewport(page, { isGuideHidden = false } = {}) {
  const style = isGuideHidden ? 'svg { visibility: hidden }' : undefined;
  return PNG.sync.read(await page.getByTestId('guide-viewport').screenshot({ style }));
}

/** The centers of the pixels of `hexColor`, relative to the center of the image. */
export function findPixels({ width, height, data }, hexColor) {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  const pixels = [];
  for (let index = 0; index < width * height; index += 1) {
    if (
      channels.every(
        (value, channel) => (data[4 * index + channel] - value) ** 2 <= COLOR_TOLERANCE ** 2,
      )
    ) {
      pixels.push({
        x: (index % width) + 0.5 - width / 2,
        y: Math.floor(index / width) + 0.5 - height / 2,
      });
    }
  }
  return pixels;
}

function computeMean(pixels, getValue) {
  return pixels.reduce((sum, pixel) => sum + getValue(pixel), 0) / pixels.length;
}

export function computeCentroid(pixels) {
  return { x: computeMean(pixels, ({ x }) => x), y: computeMean(pixels, ({ y }) => y) };
}

/** The principal axis of `pixels`: its angle clockwise from the top, and the signed distance to it. */
export function fitLine(pixels) {
  const center = computeCentroid(pixels);
  const covariance = computeMean(pixels, ({ x, y }) => (x - center.x) * (center.y - y));
  const varianceDifference = computeMean(
    pixels,
    ({ x, y }) => (y - center.y) ** 2 - (x - center.x) ** 2,
  );
  const angleRad = Math.atan2(2 * covariance, varianceDifference) / 2;
  const measureDistancePx = ({ x, y }) =>
    (x - center.x) * Math.cos(angleRad) + (y - center.y) * Math.sin(angleRad);
  return { angleDeg: (angleRad * 180) / Math.PI, measureDistancePx };
}
