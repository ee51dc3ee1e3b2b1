import pg from 'pg';
import { ApiError } from '../errors.js';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only server, during a failover
  '28', // authentication failure
  '3D', // missing database, during a restore
  '53', // insufficient resources
  '55000', // database not accepting connections
  '57', // operator intervention or statement timeout
];
// Raised by the reject_deleted_member triggers.
const DELETED_MEMBER_SQLSTATE = 'LL401';

export function createUnavailableError(cause) {
  return new ApiError('database_unavailable', 'The database is unreachable.', {
    cause,
  });
}

/** Converts a failed query's error to a 503 unless the statement was at fault. */
export function translateQueryError(error) {
  if (error.code === DELETED_MEMBER_SQLSTATE) {
    return new ApiError('unauthenticated', error.message);
  }
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix =>
      error.code.startsWith(prefix),
    );
  return isStatementError ? error : createUnavailableError(error);
}
