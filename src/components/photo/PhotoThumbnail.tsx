import styled from 'styled-components/native';

import { colors, radii } from '@/theme';
import type { Photo } from '@/types/photo';

import { PhotoImage } from './PhotoImage';

type PhotoThumbnailProps = { photo: Photo | null | undefined; size: number };

/** A square of `size` points, which keeps its space while `photo` is absent. */
export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps) {
  return (
    <Frame $size={size}>
      {photo && <PhotoImage path={photo.thumbnailPath} resizeMode="cover" />}
    </Frame>
  );
}

const Frame = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  overflow: hidden;
  border-radius: ${radii.input}px;
  background-color: ${colors.border};
`;
