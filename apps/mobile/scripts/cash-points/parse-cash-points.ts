import { CsvError, parse } from 'csv-parse/sync';

import type { CashPoint } from '../../src/services/cash-points/cash-point';
import { COLUMN_NAMES, convertToSnakeCase, rowSchema } from './row-schema';
import { findCoordinateError } from './state-bounds';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;

interface ParseResult {
  cashPoints: CashPoint[];
  /** One message per problem. Row numbers are those that a spreadsheet shows. */
  errors: string[];
}

type RowResult = { cashPoint: CashPoint } | { causes: string[] };

function parseRows(csvText: string, delimiter: string): string[][] {
  const rows = parse(csvText, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
  });
  return rows.map((cells) => cells.map((cell) => cell.normalize('NFC').replace(/\s+/g, ' ').trim()));
}

function findMissingColumns(cells: string[]): string[] {
  const names = cells.map(convertToSnakeCase);
  return COLUMN_NAMES.filter((columnName) => !names.includes(columnName));
}

/** The header is the line that names the most columns. It may follow a title or Excel's `sep=` line. */
function findHeader(csvText: string) {
  const lines = csvText.split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    lines.map((line) => ({
      delimiter,
      missingColumns: findMissingColumns(line.split(delimiter).map((cell) => cell.replaceAll('"', '').trim())),
    })),
  );
  return candidates.reduce((best, next) => (next.missingColumns.length < best.missingColumns.length ? next : best));
}

function parseRow(cells: string[], columnNames: string[]): RowResult {
  if (cells.slice(columnNames.length).some(Boolean)) {
    return { causes: [`has ${cells.length} cells for ${columnNames.length} columns; quote cells with a delimiter`] };
  }
  const row = Object.fromEntries(columnNames.map((columnName, index) => [columnName, cells[index] ?? '']));
  const { data: cashPoint, error } = rowSchema.safeParse(row);
  if (error) {
    return { causes: error.issues.map(({ path, message }) => `${path.join()}="${row[path.join()]}" ${message}`) };
  }
  const coordinateError = findCoordinateError(cashPoint, cashPoint.state);
  return coordinateError ? { causes: [coordinateError] } : { cashPoint };
}

function parseTable(rows: string[][]): ParseResult {
  const headerIndex = rows.findIndex((cells) => findMissingColumns(cells).length === 0);
  const columnNames = rows[headerIndex]?.map(convertToSnakeCase) ?? [];
  const result: ParseResult = { cashPoints: [], errors: [] };
  const rowNumbersById = new Map<string, number>();

  rows.forEach((cells, index) => {
    if (index <= headerIndex || !cells.some(Boolean)) return;
    const rowNumber = index + 1;
    const rowResult = parseRow(cells, columnNames);
    if ('cashPoint' in rowResult) result.cashPoints.push(rowResult.cashPoint);
    else result.errors.push(...rowResult.causes.map((cause) => `row ${rowNumber}: ${cause}`));

    const id = cells[columnNames.indexOf('id')];
    if (!id) return;
    if (rowNumbersById.has(id))
      result.errors.push(`row ${rowNumber}: id="${id}" repeats row ${rowNumbersById.get(id)}`);
    else rowNumbersById.set(id, rowNumber);
  });

  if (result.cashPoints.length + result.errors.length === 0)
    result.errors.push('the file has no rows below the header');
  return result;
}

export function parseCashPoints(csvText: string): ParseResult {
  const { delimiter, missingColumns } = findHeader(csvText);
  if (missingColumns.length > 0) {
    return { cashPoints: [], errors: [`the header lacks the columns ${missingColumns.join(', ')}`] };
  }
  try {
    return parseTable(parseRows(csvText, delimiter));
  } catch (error) {
    if (error instanceof CsvError) return { cashPoints: [], errors: [error.message] };
    throw error;
  }
}
