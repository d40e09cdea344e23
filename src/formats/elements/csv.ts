// OMM CSV, as providers serve it and as spreadsheets save it.
import Papa from 'papaparse';

import type { Reader } from './reading';
import { BATCH_SIZE, MAX_OBJECTS, Refusal, refuseIfTooMany } from './reading';
import type { Layout } from './record';
import { fieldNamed, missingFields, readRecord } from './record';

/** Titles and remarks may stand above the header. */
const HEADER_SEARCH_LINES = 50;

const findHeader = (text: string): { at: number; line: string } | null => {
  const lines = text.slice(0, 100_000).split('\n', HEADER_SEARCH_LINES);
  const at = lines.findIndex(
    (line) => line.split(/[,;\t|]/).filter(fieldNamed).length >= 4,
  );
  return at < 0 ? null : { at, line: lines[at]! };
};

export const looksLikeCsv = (text: string): boolean =>
  findHeader(text) !== null;

const layoutOf = (titles: string[]): Layout => {
  const layout: Layout = {};
  titles.forEach((title, column) => {
    const field = fieldNamed(title);
    if (!field) return;
    if (field !== 'name' && field in layout)
      throw new Refusal(`The table has the column ${title.trim()} twice.`);
    layout[field] ??= column;
  });
  const missing = missingFields(layout);
  if (missing.length > 0)
    throw new Refusal(`The table has no column ${missing.join(', ')}.`);
  return layout;
};

const isBlank = (cell: string): boolean => cell.trim() === '';

export const readCsv: Reader = function* (text, { elements, problems }) {
  const header = findHeader(text)!;
  // Guessed from the header alone: decimal commas below it would mislead.
  const { delimiter } = Papa.parse(header.line).meta;
  const { data: rows, errors } = Papa.parse<string[]>(
    text.slice(text.indexOf(header.line)),
    { delimiter, newline: '\n', preview: 3 * MAX_OBJECTS },
  );
  if (rows.length > MAX_OBJECTS)
    refuseIfTooMany(
      rows.length < 3 * MAX_OBJECTS
        ? rows.filter((row) => !row.every(isBlank)).length - 1
        : Infinity,
    );
  const misquoted = new Set(errors.map(({ row }) => row));
  let titles = rows[0]!;
  let layout = layoutOf(titles);

  const findMisfit = (row: string[], at: number): string | undefined => {
    if (misquoted.has(at))
      return 'A quotation mark is not closed, so the rows from here to the next one are lost.';
    if (row.length === titles.length) return undefined;
    // Empty cells at the end of a row come and go as files are saved.
    const fits =
      row.length > titles.length
        ? row.slice(titles.length).every(isBlank)
        : titles.slice(row.length).every(isBlank);
    return fits
      ? undefined
      : `The row has ${row.length} cells where the header has ${titles.length}.`;
  };

  for (let at = 1; at < rows.length; at++) {
    if (at % BATCH_SIZE === 0) yield at / rows.length;
    const row = rows[at]!;
    const element = findMisfit(row, at) ?? readRecord(row, layout);
    if (typeof element !== 'string') elements.push(element);
    else if (row.filter(fieldNamed).length >= 4) {
      // Files that were joined end to end repeat their header.
      titles = row;
      layout = layoutOf(row);
    } else if (!row.every(isBlank) && !row[0]!.startsWith('#'))
      problems.push({ place: `Line ${header.at + at + 1}`, reason: element });
  }
};
