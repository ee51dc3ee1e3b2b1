import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { WebSocketServer } from 'ws';
import { openSocket } from '../../../test/support/socketClient.js';
import { Connection } from './Connection.js';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Opens a real socket whose server side is a Connection on mocked timers. */
async function openConnection(context, clientOptions) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const [[serverSocket], client] = await Promise.all([
    once(server, 'connection'),
    openSocket(`http://127.0.0.1:${server.address().port}`, clientOptions),
  ]);
  context.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const connection = new Connection(serverSocket, () => {});
  context.after(() => {
    client.socket.terminate();
    server.close();
    return Promise.all([client.waitForClose(), once(server, 'close')]);
  });

  async function deliverMessages(count) {
    for (let index = 0; index < count; index += 1) {
      client.sendMessage({});
      await once(serverSocket, 'message');
    }
  }

  async function completeHeartbeat() {
    context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
    await once(serverSocket, 'pong');
  }

  return {
    client,
    serverSocket,
    connection,
    deliverMessages,
    completeHeartbeat,
  };
}

describe('Connection', () => {
  it('closes within 5 seconds without a first message', async context => {
    const { client } = await openConnection(context);
    context.mock.timers.tick(5000);
    assert.equal(
      await client.waitForClose(),
      SOCKET_CLOSE_CODES.policyViolation,
    );
  });

  it('stays open while the client answers heartbeats', async context => {
    const { connection, deliverMessages, completeHeartbeat } =
      await openConnection(context);
    await deliverMessages(1);
    await completeHeartbeat();
    context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
    assert.ok(connection.isOpen);
  });

  it('terminates a client that died silently', async context => {
    const { connection, deliverMessages } = await openConnection(context, {
      autoPong: false,
    });
    await deliverMessages(1);
    context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
    context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
    assert.ok(!connection.isOpen);
  });

  it('accepts 200 messages in each heartbeat interval', async context => {
    const { connection, deliverMessages, completeHeartbeat } =
      await openConnection(context);
    await deliverMessages(200);
    await completeHeartbeat();
    await deliverMessages(200);
    assert.ok(connection.isOpen);
  });

  it('closes on the 201st frame, also if it is a protocol ping', async context => {
    const { client, deliverMessages } = await openConnection(context);
    await deliverMessages(200);
    client.socket.ping();
    assert.equal(
      await client.waitForClose(),
      SOCKET_CLOSE_CODES.policyViolation,
    );
  });

  it('terminates a client that never reads before 2 MB are buffered', async context => {
    const { client, serverSocket, connection } = await openConnection(context);
    client.socket.pause();
    while (connection.isOpen && serverSocket.bufferedAmount < 2_000_000) {
      connection.sendMessage({ text: 'x'.repeat(100_000) });
      await setImmediate();
    }
    assert.ok(!connection.isOpen);
  });
});
