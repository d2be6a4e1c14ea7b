const {createPalette} = require('./src/utils/theme');

const colorNames = Object.keys(createPalette('light', 'indigo'));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // `ThemeView` sets the variables, so one class serves every theme and accent.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map(name => [name, `var(--${name})`])),
    },
  },
};
