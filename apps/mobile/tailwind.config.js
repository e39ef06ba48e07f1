const path = require('node:path');

const { colors, fontFamilies, fontSizes, radii } = require('./src/shared/theme/tokens.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/browser/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // On a phone each weight is its own family, so `font-bold` selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      // ThemeScope sets these variables, so no component needs a `dark:` class.
      colors: mapEntries(colors.light, ([name]) => [toKebabCase(name), `var(--color-${name})`]),
      fontFamily: mapEntries(fontFamilies, ([name, family]) => [name, [family]]),
      fontSize: mapEntries(fontSizes, ([name, [size, lineHeight]]) => [name, [`${size}px`, `${lineHeight}px`]]),
      borderRadius: mapEntries(radii, ([name, radius]) => [name, `${radius}px`]),
    },
  },
};
