import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { dropDatabase, replaceDatabaseName } from '../../dev/postgres.js';
import { countParallelStatuses } from '../support/accounts.js';
import { assertProperties, assertStatus } from '../support/assertions.js';
import {
  createLamp,
  createMember,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
  VALID_QUESTION,
  VALID_REPLY,
} from '../support/factories.js';
import { createHttpClient } from '../support/httpClient.js';
import { assertCountersMatchRows } from '../support/invariants.js';
import { createPhoto } from '../support/photos.js';
import {
  spawnServerProcess,
  startServerProcess,
} from '../support/serverProcess.js';
import { connectMember } from '../support/socketClient.js';
import { createTestDatabase, queryDatabase } from '../support/testDatabase.js';
import { createThread } from '../support/threads.js';

const database = await createTestDatabase();
const environment = { DATABASE_URL: database.url, RATE_LIMIT_SCALE: '1' };
const servers = await Promise.all(
  Array.from({ length: 3 }, () => startServerProcess(environment)),
);
const [firstServer, secondServer] = servers;
after(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await database.drop();
});

function createClientOn(server, member) {
  return createHttpClient(server.url, member.token);
}

describe('processes that start together on an empty database', () => {
  let asker, guide, reader, question;

  before(async () => {
    ({ asker, guide, reader, question } = await createThread(firstServer));
  });

  it('apply each migration once', async () => {
    const appliedFiles = servers
      .flatMap(server => server.logEntries)
      .filter(entry => entry.migration)
      .map(entry => `${entry.migration}.sql`);
    const files = await readdir(
      new URL('../../server/migrations', import.meta.url),
    );
    assert.deepEqual(appliedFiles.sort(), files.sort());
  });

  it('share live events', async () => {
    const socket = await connectMember(asker, question);
    const reply = await createReply(
      createClientOn(secondServer, guide),
      question,
    );
    await createLamp(createClientOn(secondServer, asker), reply);
    assert.equal(
      (await socket.waitForMessage('lamp.changed')).replyId,
      reply.id,
    );
    assert.ok(socket.messages.some(message => message.reply?.id === reply.id));
  });

  it('share rate limits', async () => {
    const countByStatus = await countParallelStatuses(24, index =>
      createClientOn(servers[index % 3], guide).post(
        '/questions',
        VALID_QUESTION,
      ),
    );
    assert.deepEqual(countByStatus, { 201: 20, 429: 4 });
  });

  it('share photos', async () => {
    const { url } = await createPhoto(asker);
    assert.deepEqual(
      await fetchBody(createClientOn(secondServer, asker), url),
      await fetchBody(asker, url),
    );
  });

  it('share sign-outs', async () => {
    const socket = await connectMember(reader);
    await createClientOn(secondServer, reader).post('/auth/logout');
    assertStatus(await reader.get('/me'), 401);
    assert.equal(
      await socket.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
  });
});

describe('SIGKILL in the middle of writes', () => {
  const WRITE_COUNT_PER_TYPE = 10;
  const CONFIRMED_COUNT_AT_KILL = 8;
  let guide, writer, question, firstResponses, retryResponses;

  before(async () => {
    [guide, writer] = await createMembers(firstServer, 2);
    question = await createQuestion(guide);
    const writes = [];
    for (let index = 0; index < WRITE_COUNT_PER_TYPE; index += 1) {
      const reply = await createReply(guide, question);
      writes.push(
        { path: '/questions', body: VALID_QUESTION },
        { path: `/questions/${question.id}/replies`, body: VALID_REPLY },
        { path: `/replies/${reply.id}/lamp` },
      );
    }
    const sendWrites = server =>
      writes.map(({ path, body }, index) =>
        createClientOn(server, writer).post(path, body, {
          'Idempotency-Key': `key-${index}`,
        }),
      );

    const killedServer = servers[2];
    let confirmedCount = 0;
    const results = await Promise.allSettled(
      sendWrites(killedServer).map(async pendingResponse => {
        const response = await pendingResponse;
        confirmedCount += 1;
        if (confirmedCount === CONFIRMED_COUNT_AT_KILL) {
          await killedServer.sendSignal('SIGKILL');
        }
        return response;
      }),
    );
    firstResponses = results.map(result => result.value);
    retryResponses = await Promise.all(sendWrites(firstServer));
  });

  it('keeps every confirmed post and lamp', () => {
    // A lost post would get a new id, and a lost lamp a new deadline.
    const getIdentity = ({ body }) => body.id ?? body.unlightUntil;
    for (const [index, response] of firstResponses.entries()) {
      if (response) {
        assert.ok(getIdentity(response));
        assert.equal(getIdentity(retryResponses[index]), getIdentity(response));
      }
    }
  });

  it('stores each write once after a retry of all', async () => {
    assertProperties(await fetchBody(writer, '/me'), {
      questionCount: WRITE_COUNT_PER_TYPE,
      answerCount: WRITE_COUNT_PER_TYPE,
    });
    assertProperties(await fetchBody(guide, '/me'), {
      lampsReceived: WRITE_COUNT_PER_TYPE,
    });
  });

  it('leaves every counter equal to its rows', () =>
    assertCountersMatchRows(database.url));

  it("makes other processes' subscribers refetch when it restarts", async () => {
    const unchangedQuestion = await createQuestion(guide);
    const socket = await connectMember(guide, unchangedQuestion);
    servers[2] = await startServerProcess(environment);
    assert.equal(
      (await socket.waitForMessage('thread.changed')).questionId,
      unchangedQuestion.id,
    );
  });
});

describe('SIGTERM during a request', () => {
  let closeCode, response, exitResult;

  before(async () => {
    const member = await createMember(secondServer);
    const socket = await connectMember(member);
    const request = createRequest(`${secondServer.url}/questions`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${member.token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');
    secondServer.sendSignal('SIGTERM');
    closeCode = await socket.waitForClose();
    [response] = await once(
      request.end(JSON.stringify(VALID_QUESTION)),
      'response',
    );
    response.resume();
    exitResult = await secondServer.waitForExit();
  });

  it('closes sockets as going away', () => {
    assert.equal(closeCode, SOCKET_CLOSE_CODES.goingAway);
  });

  it('finishes the request', () => assert.equal(response.statusCode, 201));

  it('exits with status 0', () => {
    assert.deepEqual(exitResult, { exitCode: 0, signal: null, stderr: '' });
  });
});

describe('a process that starts', () => {
  it('sweeps expired rows', async () => {
    await queryDatabase(
      database.url,
      `INSERT INTO sign_in_codes (email, code_hash, expires_at)
       VALUES ('expired@example.org', '', '2000-01-01')`,
    );
    const server = await startServerProcess(environment);
    await server.sendSignal('SIGTERM');
    assert.deepEqual(
      await queryDatabase(database.url, 'SELECT email FROM sign_in_codes'),
      [],
    );
  });
});

describe('a database that is not UTF-8', () => {
  it('ends the process with status 1 and the cause', async context => {
    const name = `${new URL(database.url).pathname.slice(1)}_ascii`;
    const url = replaceDatabaseName(database.url, name);
    await queryDatabase(
      database.url,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING SQL_ASCII LOCALE 'C'`,
    );
    context.after(() => dropDatabase(url));
    const server = await spawnServerProcess({ DATABASE_URL: url });
    const { exitCode, stderr } = await server.waitForExit();
    assert.equal(exitCode, 1);
    assert.match(stderr, /DATABASE_URL.*must be UTF8/s);
  });
});

describe('invalid settings', () => {
  it('end the process with status 1 and their names', async () => {
    const server = await spawnServerProcess({ AI_DELAY_MINUTES: '61' });
    const { exitCode, stderr } = await server.waitForExit();
    assert.equal(exitCode, 1);
    assert.match(stderr, /DATABASE_URL: .*AI_DELAY_MINUTES: /s);
  });
});
