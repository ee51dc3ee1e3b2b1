const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'assets',
  'components',
  'constants',
  'hooks',
  'locales',
  'navigation',
  'queries',
  'screens',
  'services',
  'store',
  'utils',
];

const alias = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [
    `@${name}`,
    path.join(__dirname, 'src', name),
  ]),
);

module.exports = {
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
    'nativewind/babel',
  ],
  plugins: [
    ['module-resolver', { alias }],
    // Leaves Paper's unused components out of the bundle. Importing a name that
    // it cannot map, such as MD3LightTheme, brings them all back.
    'react-native-paper/babel',
  ],
};
