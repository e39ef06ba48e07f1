import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { deserializeCashPoints } from '@/services/cash-points/cash-point-geojson';

import { importCashPoints } from '../import-cash-points';
import { parseCashPoints } from '../parse-cash-points';

const HEADER = 'id,name,category,address,city,state,latitude,longitude,opening_hours';
const ROW = 'A1,Farmácia Sabiá,pharmacy,"Rua Nova, 12",Niterói,RJ,-22.88,-43.1,08:00-22:00';
const EXCEL_HEADER = 'ID;Name;Category;Address;City;State;Latitude;Longitude;Opening Hours';
const EXCEL_ROW = 'A1;Farmácia Sabiá;Pharmacy;Rua Nova, 12;Niterói;rj;-22,88;-43,1;8:00 – 22:00';

const EXPECTED_POINT = {
  id: 'A1',
  name: 'Farmácia Sabiá',
  category: 'pharmacy',
  address: 'Rua Nova, 12',
  city: 'Niterói',
  state: 'RJ',
  latitude: -22.88,
  longitude: -43.1,
  opensAt: '08:00',
  closesAt: '22:00',
};

describe('parseCashPoints', () => {
  it.each([
    ['commas', `${HEADER}\n${ROW}\n`],
    ['a BOM, semicolons and decimal commas', `\ufeff${EXCEL_HEADER}\r\n${EXCEL_ROW}\r\n`],
    ['empty rows', `${EXCEL_HEADER}\n\n;;;;;;;;\n${EXCEL_ROW}\n;;;;;;;;\n`],
    ['a title above the header', `Pontos de saque;;;\n\n${EXCEL_HEADER}\n${EXCEL_ROW}`],
    ['tabs', `${EXCEL_HEADER}\n${EXCEL_ROW}`.replaceAll(';', '\t')],
    ['an extra column', `notes,${HEADER}\nnew,${ROW}`],
    ['an exponent', `${HEADER}\n${ROW.replace('-22.88', '-2.288E+01')}`],
  ])('reads a file with %s', (_, csvText) => {
    expect(parseCashPoints(csvText)).toEqual({ cashPoints: [EXPECTED_POINT], errors: [] });
  });

  it.each([
    ['-22.88,-43.1', '-43.1,-22.88', 'latitude=-43.1 and longitude=-22.88 are swapped'],
    ['-22.88,-43.1', '38.72,-9.14', 'latitude=38.72 and longitude=-9.14 are outside Brazil'],
    [',RJ,', ',AM,', 'latitude=-22.88 and longitude=-43.1 are outside state=AM'],
    [',RJ,', ',Rio,', 'state="Rio" is not a two-letter state code'],
    ['-22.88', '-2.288.000', 'latitude="-2.288.000" is not a number of decimal degrees, such as -23,5505'],
    ['Farmácia Sabiá', '', 'name="" is empty'],
    ['pharmacy', 'bakery', 'category="bakery" is not one of atm, lottery, supermarket, pharmacy, fuel_station'],
    ['08:00-22:00', '8h às 22h', 'opening_hours="8h às 22h" is not HH:MM-HH:MM, such as 08:00-18:00'],
    ['"Rua Nova, 12"', 'Rua Nova, 12', 'has 10 cells for 9 columns; quote cells with a delimiter'],
  ])('reports %s written as %s', (validText, invalidText, expectedCause) => {
    const { errors } = parseCashPoints(`${HEADER}\n${ROW.replace(validText, invalidText)}`);

    expect(errors).toEqual([`row 2: ${expectedCause}`]);
  });

  it.each(['00:00-24:00', '00:00-23:59', '00:00-00:00'])('reads %s as open 24 hours', (openingHours) => {
    const { cashPoints } = parseCashPoints(`${HEADER}\n${ROW.replace('08:00-22:00', openingHours)}`);

    expect(cashPoints).toMatchObject([{ opensAt: '00:00', closesAt: '24:00' }]);
  });

  it('reports a duplicate id with row numbers that count empty rows', () => {
    expect(parseCashPoints(`${HEADER}\n${ROW}\n\n${ROW}`).errors).toEqual(['row 4: id="A1" repeats row 2']);
  });

  it('names the missing columns', () => {
    expect(parseCashPoints(HEADER.replace('city,state,', '')).errors).toEqual([
      'the header lacks the columns city, state',
    ]);
  });

  it('refuses a file without rows', () => {
    expect(parseCashPoints(HEADER).errors).toEqual(['the file has no rows below the header']);
  });
});

describe('importCashPoints', () => {
  const directory = mkdtempSync(join(tmpdir(), 'cash-points-'));
  const options = { csvPath: join(directory, 'in.csv'), outputPath: join(directory, 'out.geojson'), encoding: 'utf-8' };

  afterAll(() => rmSync(directory, { recursive: true }));

  it('writes a list that the app reads back', () => {
    writeFileSync(options.csvPath, `${HEADER}\n${ROW}`);

    importCashPoints(options);

    expect(deserializeCashPoints(readFileSync(options.outputPath, 'utf8'))).toEqual([EXPECTED_POINT]);
  });

  it('keeps the previous list when one row is invalid', () => {
    writeFileSync(options.outputPath, 'previous list');
    writeFileSync(options.csvPath, `${HEADER}\n${ROW}\n${ROW}`);

    expect(() => importCashPoints(options)).toThrow('row 3');
    expect(readFileSync(options.outputPath, 'utf8')).toBe('previous list');
  });

  it('names the encoding option for a file that is not UTF-8', () => {
    writeFileSync(options.csvPath, `${HEADER}\n${ROW}`, 'latin1');

    expect(() => importCashPoints(options)).toThrow('--encoding windows-1252');
  });

  it('reads Windows-1252 when that encoding is given', () => {
    writeFileSync(options.csvPath, `${HEADER}\n${ROW}`, 'latin1');

    importCashPoints({ ...options, encoding: 'windows-1252' });

    expect(deserializeCashPoints(readFileSync(options.outputPath, 'utf8'))).toEqual([EXPECTED_POINT]);
  });
});
