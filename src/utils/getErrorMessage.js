export function getErrorMessage(error, t) {
  return t([`errors:codes.${error.code}`, 'errors:codes.internal_error']);
}
