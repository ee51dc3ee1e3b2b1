export const SUBJECTS = [
  'math',
  'physics',
  'chemistry',
  'biology',
  'earth',
  'computing',
  'economics',
  'history',
  'languages',
  'philosophy',
  'arts',
  'other',
];
