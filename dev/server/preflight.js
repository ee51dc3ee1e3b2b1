// Each check throws a one-line error that says what to do.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDatabaseIfMissing } from '../postgres.js';

const URL_ADVICE =
  'Set DATABASE_URL=postgres://ROLE:PASSWORD@HOST:PORT/lamplike_dev';
const INVALID_AUTHORIZATION_SQLSTATE = /^28/;
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

export async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new Error(describeDatabaseError(error, new URL(databaseUrl)));
  }
}

function describeDatabaseError(error, { host, username }) {
  // pg reports a missing password itself, as a SASL error with no SQLSTATE.
  if (
    INVALID_AUTHORIZATION_SQLSTATE.test(error.code) ||
    error.message.startsWith('SASL')
  ) {
    return `PostgreSQL at ${host} refused role "${username}" or its password. ${URL_ADVICE}`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return `Role "${username}" cannot create databases. As a superuser, run: ALTER ROLE "${username}" CREATEDB;`;
  }
  return `PostgreSQL is unreachable at ${host} (${error.code ?? error.message}). Start it, or set DATABASE_URL to its address.`;
}

export async function assertPortIsFree(host, port, settingName) {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new Error(
      `Port ${port} is unavailable (${error.code}). Stop the process that uses it, or set ${settingName} to another port.`,
    );
  }
  await once(server.close(), 'close');
}
