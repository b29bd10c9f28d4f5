const { CORNERS, FONT_FAMILIES, METRICS, PALETTE, TYPE_SCALE } = require('./constants/tokens.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { preflight: false },
  theme: {
    colors: { transparent: 'transparent', ...PALETTE },
    fontSize: TYPE_SCALE,
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: CORNERS,
      maxWidth: { content: `${METRICS.contentWidth}px` },
    },
  },
};
