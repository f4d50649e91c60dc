import type { StructuredTextItem } from 'unpdf';

// Both are fractions of the font size.
const MAX_BASELINE_DISTANCE = 0.5;
const MIN_SPACE_WIDTH = 0.15;

function groupIntoRows(items: StructuredTextItem[]): StructuredTextItem[][] {
  const rows: StructuredTextItem[][] = [];
  for (const item of items.toSorted((first, second) => second.y - first.y)) {
    const row = rows.at(-1);
    if (row?.[0] && row[0].y - item.y < item.fontSize * MAX_BASELINE_DISTANCE) row.push(item);
    else rows.push([item]);
  }
  return rows;
}

function joinRow(row: StructuredTextItem[]): string {
  const items = row.toSorted((first, second) => first.x - second.x);
  const texts = items.map((item, index) => {
    const previous = items[index - 1];
    const isAdjacent = !previous || item.x - previous.x - previous.width < item.fontSize * MIN_SPACE_WIDTH;
    return isAdjacent ? item.str : ` ${item.str}`;
  });
  return texts.join('');
}

/** Returns a page's lines from the top. A PDF stores text in drawing order, in which an amount can be far from its label. */
export function arrangeLines(items: StructuredTextItem[]): string[] {
  return groupIntoRows(items.filter(({ str }) => str.trim() !== '')).map(joinRow);
}
