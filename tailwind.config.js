const plugin = require('tailwindcss/plugin');
const { COLORS, FONT_FAMILIES } = require('./src/constants/theme');

function createCssVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [
      `--color-${name}`,
      hexColor
        .match(/\w\w/g)
        .map(channel => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(COLORS.light).map(name => [
          name,
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
      ),
      fontFamily: FONT_FAMILIES,
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createCssVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createCssVariables(COLORS.dark),
        },
      }),
    ),
  ],
};
