import { estimateTextHeightPx } from './estimateTextHeight';
import { buildHtml, type Html } from './html';
import { CONTENT_WIDTH_PX, HEADING_PADDING, HEADING_TEXT } from './pageMetrics';

const CONTINUED_SUFFIX = ' (continued)';

export type Heading = { title: string; subtitle?: string };

export function estimateHeadingHeightPx({ title, subtitle }: Heading): number {
  return (
    HEADING_PADDING.topPx +
    estimateTextHeightPx(title + CONTINUED_SUFFIX, CONTENT_WIDTH_PX, HEADING_TEXT) +
    (subtitle ? estimateTextHeightPx(subtitle, CONTENT_WIDTH_PX) : 0) +
    HEADING_PADDING.bottomPx
  );
}

export function renderHeading({ title, subtitle }: Heading, isContinued: boolean): Html {
  return buildHtml`<div class="heading">
    <h2>${title}${isContinued ? buildHtml`<small>${CONTINUED_SUFFIX}</small>` : null}</h2>
    ${subtitle ? buildHtml`<p>${subtitle}</p>` : null}
  </div>`;
}
