const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;

/**
 * A spreadsheet saves all its dates in one order, and a single 31/08/2026 shows which. This gives a
 * function that puts a cell's year first; if the cells leave the order open, it changes nothing.
 */
export function yearFirstFor(cells: string[]): (cell: string) => string {
  const dates = cells.map((cell) => YEAR_LAST.exec(cell)).filter((date) => date !== null);
  const isDayFirst = dates.some(([, first]) => Number(first) > 12);
  const isMonthFirst = dates.some(([, , second]) => Number(second) > 12);
  if (isDayFirst === isMonthFirst) return (cell) => cell;
  return (cell) => cell.replace(YEAR_LAST, isDayFirst ? '$3-$2-$1' : '$3-$1-$2');
}
