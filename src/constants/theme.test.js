import { COLORS } from './theme';

const SURFACES = ['page', 'card', 'action-soft', 'lamp-soft', 'ai-soft'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  ink: [...SURFACES, 'line'],
  muted: SURFACES,
  action: SURFACES,
  ai: SURFACES,
  'lamp-ink': SURFACES,
  danger: [...SURFACES, 'danger-soft'],
  'on-action': ['action', 'danger'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(COLORS))('%s theme', (_name, colors) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s text has a contrast ratio of at least 4.5',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        background =>
          getContrastRatio(colors[textColor], colors[background]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
