import { canFitColumns } from './canFitColumns';

test.each([
  { idea: 'voltage', width: 320, fontScale: 1, expected: true },
  { idea: 'voltage', width: 390, fontScale: 2, expected: false },
  { idea: 'photosynthesis', width: 390, fontScale: 1, expected: true },
  { idea: 'photosynthesis', width: 320, fontScale: 1, expected: false },
  { idea: 'electromagnetism', width: 390, fontScale: 1, expected: false },
  { idea: '光合作用'.repeat(5), width: 320, fontScale: 1, expected: true },
])(
  'is $expected for "$idea" at $width px and fontScale $fontScale',
  ({ idea, expected, ...dimensions }) => {
    expect(canFitColumns([{ idea, familiar: 'a push' }], dimensions)).toBe(
      expected,
    );
  },
);
