:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --card: #ffffff;
  --line: #e5e7eb;
  --ink: #1f2937;
  --muted: #5b6472;
  --action: #2563eb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #111827;
    --card: #1f2937;
    --line: #374151;
    --ink: #f3f4f6;
    --muted: #aab2bf;
    --action: #7db3fb;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px 16px 40px;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:lang(ko) {
  word-break: keep-all;
}

h1,
h2,
strong {
  font-family: 'Noto Serif', Georgia, system-ui;
  line-height: 1.3;
}

strong {
  font-size: 1.25rem;
}

h1 {
  margin: 28px 0 8px;
  font-size: 2rem;
}

h2 {
  margin: 0;
  font-size: 1.125rem;
}

p {
  margin: 10px 0 0;
}

.summary {
  margin-bottom: 24px;
  color: var(--muted);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 14px;
}

a {
  display: inline-block;
  padding: 10px 16px;
  color: var(--action);
  font-weight: 600;
  text-decoration: none;
}

a:active {
  opacity: 0.7;
}

section,
nav a,
address a {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

section {
  margin-top: 12px;
  padding: 18px;
}

nav a {
  border-radius: 999px;
  color: var(--ink);
  font-size: 0.875rem;
}

nav a[aria-current='true'] {
  border-color: var(--action);
  background: var(--action);
  color: var(--page);
}

address a {
  display: block;
  margin: 12px 0;
  padding: 14px;
  font-style: normal;
  text-align: center;
}

footer {
  margin-top: 12px;
  text-align: center;
}

footer > a {
  padding: 12px;
  font-size: 0.875rem;
}

footer > a[aria-current='true'] {
  color: var(--muted);
}
