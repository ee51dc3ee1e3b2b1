import { translateQueryError } from './errors.js';

const statementNamesByText = new Map();

// pg prepares a named statement once per connection and then skips parsing.
function getStatementName(text) {
  let name = statementNamesByText.get(text);
  if (name === undefined) {
    name = `statement_${statementNamesByText.size}`;
    statementNamesByText.set(text, name);
  }
  return name;
}

/** Returns the methods that run an sql`…` statement on a pg pool or client. */
export function createQueryMethods(connection) {
  async function query({ text, values }) {
    try {
      return await connection.query({
        name: getStatementName(text),
        text,
        values,
      });
    } catch (error) {
      throw translateQueryError(error);
    }
  }

  return {
    query,
    queryRows: async statement => (await query(statement)).rows,
    queryRow: async statement => (await query(statement)).rows[0],
  };
}
