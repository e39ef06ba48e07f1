import { countDaysBetween, formatNumericDate, formatTime, parseNumericDate } from '../dates';
import { formatCep, formatPhone, formatTaxId } from '../masks';
import { appendAmountDigit, formatCompactMoney, formatMoney, formatSignedMoney } from '../money';
import { getInitials } from '../names';

describe('money', () => {
  it.each([
    [0, 'R$\u00a00,00'],
    [5, 'R$\u00a00,05'],
    [284_760, 'R$\u00a02.847,60'],
    [999_999_999, 'R$\u00a09.999.999,99'],
    [-1_790, '\u2212\u00a0R$\u00a017,90'],
  ])('formats %i centavos as %s', (cents, expectedText) => {
    expect(formatMoney(cents)).toBe(expectedText);
  });

  it('prefixes a credit with a plus sign', () => {
    expect(formatSignedMoney(4_800)).toBe('+\u00a0R$\u00a048,00');
  });

  it('omits zero centavos in the compact form', () => {
    expect(formatCompactMoney(100_000)).toBe('R$\u00a01.000');
  });

  it('ignores a digit that would exceed the maximum', () => {
    expect(appendAmountDigit(1_000, '1', 10_000)).toBe(1_000);
  });
});

describe('masks', () => {
  it.each([
    ['11987654321', '(11) 98765-4321'],
    ['+55 11 98765-4321', '(11) 98765-4321'],
    ['5511987654321', '(11) 98765-4321'],
    ['011 98765 4321', '(11) 98765-4321'],
    ['55987654321', '(55) 98765-4321'],
    ['(55) 98765-43219', '(55) 98765-4321'],
    ['(11) ', '(11'],
  ])('formats the phone %j as %j', (text, expectedText) => {
    expect(formatPhone(text)).toBe(expectedText);
  });

  it.each([
    ['11144477735', '111.444.777-35'],
    ['1114', '111.4'],
    ['12345678000195', '12.345.678/0001-95'],
    ['12abc34501de35', '12.ABC.345/01DE-35'],
  ])('formats the tax id %j as %j', (text, expectedText) => {
    expect(formatTaxId(text)).toBe(expectedText);
  });

  it('formats a CEP', () => {
    expect(formatCep('01.310-100')).toBe('01310-100');
  });
});

describe('dates', () => {
  it('shows an instant in Brasília time', () => {
    expect(formatTime('2027-01-10T01:30:00Z')).toBe('22:30');
    expect(formatNumericDate('2027-01-10T01:30:00Z')).toBe('09/01/2027');
  });

  it('does not shift a calendar date', () => {
    expect(formatNumericDate('2027-01-10')).toBe('10/01/2027');
  });

  it('counts calendar days rather than elapsed hours', () => {
    expect(countDaysBetween('2027-01-10T02:59:00Z', '2027-01-10T03:01:00Z')).toBe(1);
  });

  it.each([
    ['29/02/2028', '2028-02-29'],
    ['29/02/2027', null],
    ['10/13/2027', null],
    ['10/01/27', null],
  ])('parses %j as %j', (text, expectedDate) => {
    expect(parseNumericDate(text)).toBe(expectedDate);
  });
});

describe('getInitials', () => {
  it.each([
    ['Marina de Souza Alves', 'MA'],
    ['Rosa', 'RO'],
    ['  érica 🌻 ', 'ÉR'],
  ])('abbreviates %j as %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
