/** Background class and content colour of each tinted surface. */
export const TONES = {
  action: { className: 'bg-action-soft', color: 'action' },
  lamp: { className: 'bg-lamp-soft', color: 'lamp-ink' },
  ai: { className: 'bg-ai-soft', color: 'ai' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
  neutral: { className: 'bg-line', color: 'ink' },
};
