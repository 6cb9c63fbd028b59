/** WebKit repeats no table header, splits rows and has no page numbers, so pages are built here. */
import { sumBy } from 'es-toolkit/math';

import type { Markup } from './markup';
import { CONTENT_HEIGHT, HEADING_HEIGHT } from './metrics';

/** A section up to this height moves to the next page rather than being split. */
const MAX_UNSPLIT_HEIGHT = CONTENT_HEIGHT * 0.45;
const MIN_FIRST_FRAGMENT_BLOCK_COUNT = 3;

/** Content that is never split across pages. */
export interface Block {
  /** An upper estimate. */
  height: number;
  content: Markup;
}

export interface Section {
  title: string | null;
  /** A section without blocks is omitted. */
  blocks: Block[];
  /** Makes the section a table whose rows are `blocks`. It is repeated on each page. */
  tableHeader?: Block;
}

/** The part of a section that is on one page. */
export interface Fragment extends Section {
  isContinuation: boolean;
}

export type Page = Fragment[];

export function paginateSections(sections: Section[]): Page[] {
  const pages: Page[] = [];
  let page: Page = [];
  let remainingHeight = CONTENT_HEIGHT;

  function endPage() {
    if (page.length > 0) pages.push(page);
    page = [];
    remainingHeight = CONTENT_HEIGHT;
  }

  function startFragment(section: Section, isContinuation: boolean): Fragment {
    const fragment = { ...section, blocks: [], isContinuation };
    page.push(fragment);
    remainingHeight -= getHeaderHeight(section);
    return fragment;
  }

  for (const section of sections.filter(({ blocks }) => blocks.length > 0)) {
    if (getMinFirstFragmentHeight(section) > remainingHeight) endPage();
    let fragment = startFragment(section, false);
    for (const block of section.blocks) {
      if (block.height > remainingHeight && fragment.blocks.length > 0) {
        endPage();
        fragment = startFragment(section, true);
      }
      fragment.blocks.push(block);
      remainingHeight -= block.height;
    }
  }
  endPage();
  return pages;
}

function getHeaderHeight({ title, tableHeader }: Section): number {
  return (title ? HEADING_HEIGHT : 0) + (tableHeader?.height ?? 0);
}

function getMinFirstFragmentHeight(section: Section): number {
  const getHeight = (blocks: Block[]) =>
    getHeaderHeight(section) + sumBy(blocks, (block) => block.height);
  const fullHeight = getHeight(section.blocks);
  if (fullHeight <= MAX_UNSPLIT_HEIGHT) return fullHeight;
  return getHeight(section.blocks.slice(0, MIN_FIRST_FRAGMENT_BLOCK_COUNT));
}
