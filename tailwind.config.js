const { dark } = require('./src/helpers/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Every colour is a variable, so that red mode can swap the whole palette.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(dark).map((name) => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
      ),
    },
  },
};
