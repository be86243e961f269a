import {
  Circle,
  Group,
  Image,
  Path,
  Picture,
  type SkImage,
  type SkPicture,
  type Transforms3d,
} from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';

import { MAGNIFICATION, MAGNIFIER_RADIUS as RADIUS } from '@/domain/photo/magnifierLayout';
import type { Size } from '@/domain/photo/photoCoordinates';
import { colors } from '@/theme';

const CLIP_CIRCLE = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};
const RETICLE_PATH = 'M-18 0H-4M4 0H18M0 -18V-4M0 4V18';

export type MagnifierTransforms = {
  frameTransform: SharedValue<Transforms3d>;
  contentTransform: SharedValue<Transforms3d>;
};

type MagnifierProps = MagnifierTransforms & {
  image: SkImage;
  /** The unmagnified size of the photo on screen. */
  photoSize: Size;
  overlay: SharedValue<SkPicture>;
};

/** Skia nodes; must be rendered inside a `Canvas`. */
export function Magnifier({
  image,
  photoSize,
  overlay,
  frameTransform,
  contentTransform,
}: MagnifierProps) {
  return (
    <Group transform={frameTransform}>
      <Circle cx={0} cy={0} r={RADIUS + 3} color={colors.imageBackground} />
      <Group clip={CLIP_CIRCLE}>
        <Group transform={contentTransform}>
          <Image
            image={image}
            fit="fill"
            x={0}
            y={0}
            width={photoSize.width * MAGNIFICATION}
            height={photoSize.height * MAGNIFICATION}
          />
          <Picture picture={overlay} />
        </Group>
      </Group>
      <Path path={RETICLE_PATH} style="stroke" strokeWidth={3} color={colors.imageBackground} />
      <Path path={RETICLE_PATH} style="stroke" strokeWidth={1} color={colors.surface} />
      <Circle cx={0} cy={0} r={RADIUS} style="stroke" strokeWidth={3} color={colors.surface} />
    </Group>
  );
}
