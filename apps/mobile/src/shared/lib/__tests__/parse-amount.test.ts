import { parseAmount } from '../parse-amount';

describe('parseAmount', () => {
  it.each([
    ['R$ 1.234,56', 123456],
    ['R$\u00a01.001,00', 100100],
    ['R$99,99', 9999],
    ['R$ 49,90', 4990],
    ['100', 10000],
    ['3,00', 300],
    ['10.5', 1050],
    ['10.50', 1050],
    ['R$ 1.234', 123400],
    ['1.000', 100000],
    ['1234,56', 123456],
    ['1.234.567,89', 123456789],
    ['1 234,56', 123456],
    ['1,234.56', 123456],
    [',50', 50],
    ['10,', 1000],
    [' 25,90\n', 2590],
    ['19,99', 1999],
    ['9.999.999.999,99', 999999999999],
  ])('reads %j as %i centavos', (input, amountCents) => {
    expect(parseAmount(input)).toEqual({ amountCents });
  });

  it.each([
    ['10.000.000.000,00', 'amount_too_large'],
    ['1,234', 'invalid_format'],
    ['0.500', 'invalid_format'],
    ['1.23,45', 'invalid_format'],
    ['1,2,3', 'invalid_format'],
    ['1.234.56', 'invalid_format'],
    ['US$ 10,00', 'invalid_format'],
    ['-R$ 10,00', 'negative_amount'],
    ['R$ 0,00', 'zero_amount'],
    ['', 'empty_input'],
  ])('refuses %j with %s', (input, error) => {
    expect(parseAmount(input)).toEqual({ error });
  });
});
