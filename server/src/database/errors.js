import pg from 'pg';
import { ApiError } from '../errors.js';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const UNIQUE_VIOLATION = '23505';

export function createUnavailableError(cause) {
  return new ApiError('database_unavailable', 'The database is unreachable.', {
    cause,
  });
}

/** Converts a failed query's error to a 503 unless the statement was at fault. */
export function translateQueryError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code);
  return isStatementError ? error : createUnavailableError(error);
}

export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}
