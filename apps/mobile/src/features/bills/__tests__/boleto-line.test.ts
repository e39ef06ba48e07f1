import { extractBoletoLine } from '../lib/boleto-line';

const BANK_LINE = '03399.12347 56700.000013 23456.701012 3 17020000018745';
const UTILITY_LINE = '83600000001-5 32440138123-5 45678901234-5 56789012345-6';

it.each([
  ['the digits of a bank line', BANK_LINE.replace(/\D/g, ''), BANK_LINE],
  ['the digits of a utility line', UTILITY_LINE.replace(/\D/g, ''), UTILITY_LINE],
  ['a partly typed line', '03399123475', '03399.12347 5'],
  ['a line wrapped over rows', BANK_LINE.replaceAll(' ', '\r\n'), BANK_LINE],
  ['a line inside a message', `Boleto de R$ 187,45 para 25/01/2027\n${BANK_LINE}\n2 dias`, BANK_LINE],
  ["a line below an invoice's 44-digit key", `NF-e ${'3527 '.repeat(11)}\nBoleto: ${BANK_LINE}`, BANK_LINE],
  ['a bank line after an amount', `Valor R$ 187,45 ${BANK_LINE}`, BANK_LINE],
  ['a utility line after a number', `Parcela 2 - ${UTILITY_LINE} 25/01`, UTILITY_LINE],
  ['a line with an extra digit', `${BANK_LINE}99`, `${BANK_LINE}99`],
  ['text without digits', 'boleto', ''],
])('groups %s as printed', (_, text, expectedLine) => {
  expect(extractBoletoLine(text)).toBe(expectedLine.replaceAll(' ', '  '));
});
