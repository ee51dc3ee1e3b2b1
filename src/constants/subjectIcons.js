export const SUBJECT_ICONS = {
  math: 'math-compass',
  physics: 'atom',
  chemistry: 'flask-outline',
  biology: 'leaf',
  earth: 'earth',
  computing: 'code-tags',
  economics: 'chart-line',
  history: 'pillar',
  languages: 'translate',
  philosophy: 'thought-bubble-outline',
  arts: 'palette-outline',
  other: 'shape-outline',
};
