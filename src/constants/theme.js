/** Named colours. Each key is also a Tailwind colour: `bg-card`, `text-ink`. */
export const COLORS = {
  light: {
    page: '#f9fafb',
    card: '#ffffff',
    line: '#e5e7eb',
    'line-strong': '#cbd0d8',
    ink: '#1f2937',
    muted: '#5b6472',
    action: '#2563eb',
    'action-soft': '#ebf2fe',
    'on-action': '#ffffff',
    lamp: '#f59e0b',
    'lamp-soft': '#fef3c7',
    'lamp-ink': '#92400e',
    ai: '#6d28d9',
    'ai-soft': '#f5f3ff',
    danger: '#b91c1c',
    'danger-soft': '#fef2f2',
  },
  dark: {
    page: '#111827',
    card: '#1f2937',
    line: '#374151',
    'line-strong': '#4b5563',
    ink: '#f3f4f6',
    muted: '#aab2bf',
    action: '#7db3fb',
    'action-soft': '#1e3357',
    'on-action': '#111827',
    lamp: '#fbbf24',
    'lamp-soft': '#453312',
    'lamp-ink': '#fde68a',
    ai: '#c4b5fd',
    'ai-soft': '#231f45',
    danger: '#fca5a5',
    'danger-soft': '#451a1f',
  },
};

export const BACKDROP_COLOR = 'rgba(3, 7, 18, 0.55)';

/**
 * Each key is also a Tailwind font: `font-sans-bold`. Choose a weight by family
 * only: Android replaces an asset font with Roboto once `fontWeight` is set.
 */
export const FONT_FAMILIES = {
  sans: 'NotoSans-Regular',
  'sans-bold': 'NotoSans-Bold',
  'serif-bold': 'NotoSerif-Bold',
  'serif-italic': 'NotoSerif-Italic',
  'serif-bold-italic': 'NotoSerif-BoldItalic',
};
