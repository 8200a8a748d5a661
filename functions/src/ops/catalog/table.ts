import Papa from 'papaparse';
import { bareCode } from '../../../../src/domain/typedText';
import { BadValue } from './cells';
import { yearFirstFor } from './dateOrder';
import { fileError, readText, refuseFile } from './inputFile';

const DELIMITERS = [',', ';', '\t', '|'];

/** Reads one cell of a row. A `BadValue` from `as` is reported with the line and the column. */
type Cell<Column extends string> = <T>(column: Column, as: (cell: string) => T) => T;

interface Row {
  line: number;
  cells: string[];
  hasOpenQuote: boolean;
}

/**
 * Reads a CSV file as a spreadsheet saves it: with any usual separator, titles above the header,
 * empty rows, and the columns in any order among others.
 */
export function readTable<Column extends string, Item>(
  path: string,
  columns: readonly Column[],
  toItem: (cell: Cell<Column>) => Item,
): Item[] {
  const { header, body } = findTable(path, columns);
  const headings = header.cells.map(headingOf);
  const problems = columns
    .filter((column) => headings.filter((one) => one === headingOf(column)).length > 1)
    .map((column) => `line ${header.line}: two columns are called ${column}`);
  if (body.length === 0) problems.push('there are no rows under the header');

  const yearFirst = yearFirstFor(body.flatMap(({ cells }) => cells));
  const items = body.flatMap((row) => {
    try {
      return [toItem(cellsOf({ ...row, cells: row.cells.map(yearFirst) }, headings))];
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      problems.push(`line ${row.line}: ${error.message}`);
      return [];
    }
  });
  refuseFile(path, problems);
  return items;
}

function cellsOf({ cells, hasOpenQuote }: Row, headings: string[]): Cell<string> {
  if (hasOpenQuote) throw new BadValue('a quotation mark is not closed');
  if (cells.slice(headings.length).some((cell) => cell !== '')) {
    throw new BadValue('there are more cells than the header has columns');
  }
  return (column, as) => {
    try {
      return as(cells[headings.indexOf(headingOf(column))] ?? '');
    } catch (error) {
      throw error instanceof BadValue ? new BadValue(`${column} ${error.message}`) : error;
    }
  };
}

/** The separator is the one under which some row names every column. That row is the header. */
function findTable(path: string, columns: readonly string[]): { header: Row; body: Row[] } {
  const text = readText(path);
  let fewestMissing = columns;
  for (const delimiter of DELIMITERS) {
    const rows = rowsOf(text, delimiter);
    for (const [index, header] of rows.entries()) {
      const headings = header.cells.map(headingOf);
      const missing = columns.filter((column) => !headings.includes(headingOf(column)));
      if (missing.length === 0) return { header, body: rows.slice(index + 1) };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  throw fileError(path, [`the header lacks these columns: ${fewestMissing.join(', ')}`]);
}

function rowsOf(text: string, delimiter: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const broken = new Set(errors.map(({ row }) => row));
  const rows: Row[] = [];
  let line = 1;
  for (const [index, raw] of data.entries()) {
    const cells = raw.map((cell) => cell.trim());
    if (cells.some((cell) => cell !== ''))
      rows.push({ line, cells, hasOpenQuote: broken.has(index) });
    line += raw.join('').split('\n').length;
  }
  return rows;
}

/** "Birth date", "birthDate" and "birth_date" are one heading. */
function headingOf(cell: string): string {
  return bareCode(cell).replaceAll('_', '');
}
