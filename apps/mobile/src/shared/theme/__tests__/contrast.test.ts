import { colorsByScheme, type ColorToken } from '../tokens';

const TEXT_TOKENS: ColorToken[] = ['text', 'mutedText', 'primary', 'success', 'danger', 'warning'];
const BACKGROUND_TOKENS: ColorToken[] = ['background', 'surface', 'muted'];
const COLOR_PAIRS: ColorToken[][] = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['primary', 'primarySoft'],
  ['success', 'successSoft'],
  ['danger', 'dangerSoft'],
  ['warning', 'warningSoft'],
];

function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

describe.each(Object.entries(colorsByScheme))('the %s theme', (_, colors) => {
  it.each(COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5', (...tokens) => {
    const luminances = tokens.map((token) => computeLuminance(colors[token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
