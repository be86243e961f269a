import { formatDateTime } from '@/domain/records/formatTime';
import { PHASE_LABELS } from '@/domain/records/photoPhase';
import type { Photo } from '@/types/photo';

import { estimateTextHeightPx } from './estimateTextHeight';
import { buildHtml, type Html } from './html';
import { CELL_PADDING_PX, CONTENT_HEIGHT_PX, CONTENT_WIDTH_PX } from './pageMetrics';
import type { Block, Section } from './paginate';
import { estimateHeadingHeightPx, renderHeading } from './sectionHeading';

export type EmbeddedPhoto = Pick<Photo, 'id' | 'phase' | 'createdAt'> & {
  /** Null when the photo's file could not be read. */
  jpegBase64: string | null;
  /** The sequence numbers of the linked measurements. */
  measurementNumbers: number[];
};

const HEADING = { title: 'Photos' };
const PHOTOS_PER_PAGE = 2;
const FIGURE_GAP_PX = 12;

export function formatPhotoNumber(index: number): string {
  return `Photo ${index + 1}`;
}

function renderFigure(photo: EmbeddedPhoto, index: number, heightPx: number): Html {
  const title = `${formatPhotoNumber(index)} · ${PHASE_LABELS[photo.phase]}`;
  const details = [
    formatDateTime(photo.createdAt),
    ...photo.measurementNumbers.map(sequenceNumber => `Measurement #${sequenceNumber}`),
  ].join(' · ');
  const captionHeightPx =
    estimateTextHeightPx(`${title} · ${details}`, CONTENT_WIDTH_PX) + 2 * CELL_PADDING_PX;
  const imageHeightPx = heightPx - captionHeightPx - FIGURE_GAP_PX;
  const image =
    photo.jpegBase64 === null
      ? buildHtml`<p class="unreadable" style="line-height: ${imageHeightPx}px">This photo could not be read: its file is missing or damaged.</p>`
      : buildHtml`<img alt="${title}" style="max-height: ${imageHeightPx}px" src="data:image/jpeg;base64,${photo.jpegBase64}">`;
  return buildHtml`<figure style="height: ${heightPx}px">
    <figcaption><b>${title}</b> · ${details}</figcaption>${image}
  </figure>`;
}

/** `firstPageHeightPx` is the height available to the heading and the first two photos. */
export function createPhotoSection(photos: EmbeddedPhoto[], firstPageHeightPx: number): Section {
  const headerHeightPx = estimateHeadingHeightPx(HEADING);
  const blocks: Block[] = [];
  for (let startIndex = 0; startIndex < photos.length; startIndex += PHOTOS_PER_PAGE) {
    const pageHeightPx = startIndex === 0 ? firstPageHeightPx : CONTENT_HEIGHT_PX;
    const figureHeightPx = Math.floor((pageHeightPx - headerHeightPx) / PHOTOS_PER_PAGE);
    const figures = photos
      .slice(startIndex, startIndex + PHOTOS_PER_PAGE)
      .map((photo, offset) => renderFigure(photo, startIndex + offset, figureHeightPx));
    blocks.push({ html: buildHtml`${figures}`, heightPx: figures.length * figureHeightPx });
  }
  return {
    blocks,
    headerHeightPx,
    renderFragment: (content, isContinued) =>
      buildHtml`${renderHeading(HEADING, isContinued)}${content}`,
  };
}
