import { sumBy } from 'es-toolkit/math';
import * as fastCheck from 'fast-check';

import { CONTENT_HEIGHT, HEADING_HEIGHT } from './metrics';
import { paginateSections } from './pagination';

const TABLE_HEADER = { height: 40 };

function buildSection(blockHeights) {
  return {
    title: 'Title',
    tableHeader: TABLE_HEADER,
    blocks: blockHeights.map((height) => ({ height })),
  };
}

function checkRandomSections(assertion) {
  const blockHeights = fastCheck.array(fastCheck.integer({ min: 15, max: 600 }), { maxLength: 30 });
  fastCheck.assert(
    fastCheck.property(fastCheck.array(blockHeights.map(buildSection)), (sections) =>
      assertion(paginateSections(sections), sections),
    ),
  );
}

test('keeps every block in order', () => {
  const listBlocks = (sections) => sections.flatMap((section) => section.blocks);
  checkRandomSections((pages, sections) => {
    expect(listBlocks(pages.flat())).toEqual(listBlocks(sections));
  });
});

test('fills no page beyond CONTENT_HEIGHT', () => {
  const getHeight = ({ blocks }) =>
    HEADING_HEIGHT + TABLE_HEADER.height + sumBy(blocks, (block) => block.height);
  checkRandomSections((pages) => {
    for (const page of pages) expect(sumBy(page, getHeight)).toBeLessThanOrEqual(CONTENT_HEIGHT);
  });
});

test('ends every page with a block', () => {
  checkRandomSections((pages) => {
    for (const page of pages) expect(page.at(-1).blocks.length).toBeGreaterThan(0);
  });
});

test('moves a short section to the next page without splitting it', () => {
  const pages = paginateSections([buildSection([600]), buildSection([30, 30, 30, 30, 30])]);
  expect(pages.map((page) => page.map((fragment) => fragment.blocks.length))).toEqual([[1], [5]]);
});
