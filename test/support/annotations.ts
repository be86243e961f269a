export const ARROW = { type: 'arrow', color: 'yellow', x: 0.1, y: 0.25, x2: 0.5, y2: 0.25 };
export const CIRCLE = { type: 'circle', color: 'yellow', x: 0.5, y: 0.5, r: 0.3 };
export const TEXT = { type: 'text', color: 'yellow', x: 0.5, y: 0.5, text: '≈ 0.8° ±4 mm' };
export const ANGLE = { ...TEXT, type: 'angle', text: '21.8° · OK\nTarget 21.8° ± 0.5°' };
export const STAMP = { type: 'levelOk', color: 'ok', x: 0.5, y: 0.5 };

/** A photo of 300 × 400 points, on which every label measures 80 × 20 and is kept inside. */
export const LAYER_LAYOUT = {
  width: 300,
  height: 400,
  measureLabel: ({ x, y }) => ({
    x: Math.min(Math.max(300 * x - 40, 0), 220),
    y: Math.min(Math.max(400 * y - 10, 0), 380),
    width: 80,
    height: 20,
  }),
};
