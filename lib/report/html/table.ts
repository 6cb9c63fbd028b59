import { uniq } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';

import { markup } from './markup';
import {
  CELL_PADDING_X,
  CELL_TEXT,
  COLUMN_HEADER_TEXT,
  CONTENT_WIDTH,
  ROW_SPACING,
} from './metrics';
import type { Section } from './pagination';
import { estimateTextHeight, estimateTextWidth } from './text-measurement';

/** A cell's padding, and a margin for rounding. */
const CELL_SPACING = 2 * CELL_PADDING_X + 1;
const MIN_TEXT_COLUMNS_WIDTH = CONTENT_WIDTH * 0.14;
const TEXT_CLASS = markup` class="text"`;
const TOTAL_CLASS = markup` class="total"`;

export interface Column<Row> {
  label: string;
  /** Printed below the label. */
  unit?: string;
  /** A text column is left-aligned, and wraps before any other column does. */
  isText?: boolean;
  getCell: (row: Row) => string;
}

interface TableOptions<Row> {
  title: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Emphasises the last row. */
  endsWithTotal?: boolean;
}

/** Builds a table whose rows all have the height that its tallest cell needs. */
export function buildTableSection<Row>(options: TableOptions<Row>): Section {
  const { title, rows, endsWithTotal = false } = options;
  const columns = measureColumns(options.columns, rows);
  const rowHeight = ROW_SPACING + Math.max(...columns.map((column) => column.cellHeight));
  const headerHeight = ROW_SPACING + Math.max(...columns.map((column) => column.headerHeight));

  const headerCells = columns.map(
    ({ label, unit, isText, widthPercent }) =>
      markup`<th${isText && TEXT_CLASS} style="width:${widthPercent.toFixed(2)}%">${label}${unit && markup`<small>${unit}</small>`}</th>`,
  );
  const blocks = rows.map((_row, index) => {
    const isTotal = endsWithTotal && index === rows.length - 1;
    const cells = columns.map(
      ({ isText, cellTexts }) => markup`<td${isText && TEXT_CLASS}>${cellTexts[index]}</td>`,
    );
    return {
      height: rowHeight,
      content: markup`<tr${isTotal && TOTAL_CLASS} style="height:${rowHeight}px">${cells}</tr>`,
    };
  });
  return {
    title,
    blocks,
    tableHeader: { height: headerHeight, content: markup`<tr>${headerCells}</tr>` },
  };
}

function measureColumns<Row>(columns: Column<Row>[], rows: Row[]) {
  const contents = columns.map((column) => {
    const cellTexts = rows.map(column.getCell);
    const headerWords = [...column.label.split(' '), column.unit ?? ''];
    const textWidth = Math.max(
      ...uniq(cellTexts).map((cell) => estimateTextWidth(cell, CELL_TEXT)),
      ...headerWords.map((word) => estimateTextWidth(word, COLUMN_HEADER_TEXT)),
    );
    return { ...column, cellTexts, naturalWidth: textWidth + CELL_SPACING };
  });
  const shares = getWidthShares(contents);

  return contents.map(({ naturalWidth, ...column }, index) => {
    const share = shares[index] ?? 0;
    const innerWidth = share * CONTENT_WIDTH - 2 * CELL_PADDING_X;
    const wrappedCells = naturalWidth > share * CONTENT_WIDTH ? uniq(column.cellTexts) : [];
    const cellHeights = wrappedCells.map((cell) => estimateTextHeight(cell, innerWidth, CELL_TEXT));
    const unitHeight = column.unit ? COLUMN_HEADER_TEXT.lineHeight : 0;
    return {
      ...column,
      widthPercent: 100 * share,
      cellHeight: Math.max(CELL_TEXT.lineHeight, ...cellHeights),
      headerHeight: estimateTextHeight(column.label, innerWidth, COLUMN_HEADER_TEXT) + unitHeight,
    };
  });
}

/** Returns each column's fraction of the table. If they do not fit, the text columns shrink. */
function getWidthShares(columns: { naturalWidth: number; isText?: boolean }[]): number[] {
  const textWidth = sumBy(columns, ({ isText, naturalWidth }) => (isText ? naturalWidth : 0));
  const otherWidth = sumBy(columns, ({ naturalWidth }) => naturalWidth) - textWidth;
  const availableWidth = Math.max(CONTENT_WIDTH - otherWidth, MIN_TEXT_COLUMNS_WIDTH);
  const textScale = Math.min(1, availableWidth / textWidth);
  const widths = columns.map(({ isText, naturalWidth }) => naturalWidth * (isText ? textScale : 1));
  return widths.map((width) => width / sum(widths));
}
