const { COLORS } = require('./src/styles/colors');

const themedColors = Object.fromEntries(
  Object.keys(COLORS.light).map(token => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // NativeWind's `colorScheme.set` requires it.
  darkMode: 'class',
  // Each weight is a font family of its own, which both platforms resolve alike.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...themedColors, transparent: 'transparent' },
    fontFamily: {
      regular: ['Manrope-Regular'],
      medium: ['Manrope-Medium'],
      semibold: ['Manrope-SemiBold'],
      bold: ['Manrope-Bold'],
      extrabold: ['Manrope-ExtraBold'],
    },
    fontSize: {
      xs: ['12px', '17px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['20px', '27px'],
      display: ['32px', '38px'],
    },
    extend: { maxWidth: { form: '640px' } },
  },
};
