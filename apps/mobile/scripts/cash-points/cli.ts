import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { importCashPoints } from './import-cash-points';

const USAGE = 'Usage: npm run import:cash-points -- <file.csv> [--encoding utf-8] [--output <file.geojson>]';
const BUNDLED_LIST_PATH = join(__dirname, '../../assets/map/cash-points.geojson');

function main(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { encoding: { type: 'string', default: 'utf-8' }, output: { type: 'string', default: BUNDLED_LIST_PATH } },
  });
  const [csvPath] = positionals;
  if (csvPath === undefined || positionals.length > 1) throw new Error(USAGE);

  const pointCount = importCashPoints({ csvPath, outputPath: values.output, encoding: values.encoding });
  console.log(`Wrote ${pointCount} cash points to ${values.output}`);
}

try {
  main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
