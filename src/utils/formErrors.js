import { get } from 'react-hook-form';

// Refusals whose own message belongs beside one field.
const FIELD_NAME_BY_ERROR_CODE = {
  email_taken: 'email',
  nickname_taken: 'nickname',
  wrong_code: 'code',
  wrong_credentials: 'password',
  wrong_password: 'currentPassword',
};

/** Puts a refusal's field errors on `form`. Returns false if none has a field there. */
export function setFieldErrors(form, error) {
  const fields = getErrorFields(error);
  const fieldNames = Object.keys(fields).filter(
    name => get(form.getValues(), name) !== undefined,
  );

  fieldNames.forEach((name, index) =>
    form.setError(
      name,
      { type: 'server', message: fields[name] },
      { shouldFocus: index === 0 },
    ),
  );
  return fieldNames.length > 0;
}

/** Translates a react-hook-form `error`, whose message is an error code. */
export function getFieldErrorMessage({ message: code }, limits, t) {
  return t(
    [`errors:fields.${code}`, `errors:codes.${code}`, 'errors:fields.invalid'],
    { ...limits },
  );
}

function getErrorFields({ code, fields = {} }) {
  const fieldName = FIELD_NAME_BY_ERROR_CODE[code];
  return fieldName ? { [fieldName]: code } : fields;
}
