import { readFileSync, writeFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { serializeCashPoints } from '../../src/services/cash-points/cash-point-geojson';
import { parseCashPoints } from './parse-cash-points';

interface ImportOptions {
  csvPath: string;
  outputPath: string;
  encoding: string;
}

function readText(path: string, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = readFileSync(path);
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(
      `${path} is not valid ${encoding}. Save it as "CSV UTF-8", or pass --encoding windows-1252 ` +
        `for Excel's plain CSV or --encoding utf-16le for its Unicode text.`,
    );
  }
}

/** Writes the bundled list and returns its point count. Throws, and writes nothing, if any row is invalid. */
export function importCashPoints({ csvPath, outputPath, encoding }: ImportOptions): number {
  const { cashPoints, errors } = parseCashPoints(readText(csvPath, encoding));
  if (errors.length > 0) throw new Error([...errors, `${outputPath} was not changed.`].join('\n'));

  writeFileSync(outputPath, serializeCashPoints(cashPoints));
  return cashPoints.length;
}
