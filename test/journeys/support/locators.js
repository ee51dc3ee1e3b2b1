// Screens below the top of a stack stay in the DOM, so every locator here
// matches only what is visible.

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function findField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function findText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

/** Matches a toast or a field error. */
export function findAlert(scope, text) {
  return scope.getByRole('alert').filter({ hasText: text });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}
