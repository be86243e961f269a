import type { Html } from './html';
import { CONTENT_HEIGHT_PX } from './pageMetrics';

/** Content that is never split between pages. */
export type Block = { html: Html; heightPx: number };

export type Section = {
  blocks: Block[];
  /** The height that `renderFragment` adds to that of its blocks. */
  headerHeightPx: number;
  /** Renders the blocks that share a page, under the section's header. */
  renderFragment(content: Html[], isContinued: boolean): Html;
};

type Fragment = { section: Section; content: Html[]; isContinued: boolean };

export function createSingleBlockSection(block: Block): Section {
  return { blocks: [block], headerHeightPx: 0, renderFragment: () => block.html };
}

/**
 * Returns the content of each page. The web view cannot do this, because WebKit neither repeats
 * a table's header nor keeps a row on one page.
 */
export function paginateSections(sections: Section[]): Html[][] {
  let page: Fragment[] = [];
  const pages = [page];
  let usedHeightPx = 0;
  for (const section of sections) {
    let fragment: Fragment | null = null;
    for (const [index, block] of section.blocks.entries()) {
      const requiredHeightPx = block.heightPx + (fragment ? 0 : section.headerHeightPx);
      if (usedHeightPx > 0 && usedHeightPx + requiredHeightPx > CONTENT_HEIGHT_PX) {
        page = [];
        pages.push(page);
        usedHeightPx = 0;
        fragment = null;
      }
      if (!fragment) {
        fragment = { section, content: [], isContinued: index > 0 };
        page.push(fragment);
        usedHeightPx += section.headerHeightPx;
      }
      fragment.content.push(block.html);
      usedHeightPx += block.heightPx;
    }
  }
  return pages.map(fragments =>
    fragments.map(({ section, content, isContinued }) =>
      section.renderFragment(content, isContinued),
    ),
  );
}
