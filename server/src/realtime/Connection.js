import { SOCKET_CLOSE_CODES } from '@lamplike/rules';

const AUTH_TIMEOUT_MS = 4000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_MESSAGES_PER_HEARTBEAT = 200;

/** One client's socket, with its sign-in state and its resource limits. */
export class Connection {
  viewer = null;
  questionIds = new Set();
  #socket;
  #authTimer;
  #messageCount = 0;
  #isAwaitingPong = false;

  /** `handleMessage` is called for one message at a time, in arrival order. */
  constructor(socket, handleMessage) {
    this.#socket = socket;
    this.#authTimer = setTimeout(
      () =>
        this.close(
          SOCKET_CLOSE_CODES.policyViolation,
          'Authentication timeout',
        ),
      AUTH_TIMEOUT_MS,
    );

    let previousMessage = Promise.resolve();
    socket.on('message', data => {
      clearTimeout(this.#authTimer);
      this.#messageCount += 1;
      if (this.#messageCount > MAX_MESSAGES_PER_HEARTBEAT) {
        this.close(SOCKET_CLOSE_CODES.policyViolation, 'Message rate exceeded');
        return;
      }
      previousMessage = previousMessage.then(
        () => this.isOpen && handleMessage(this, data),
      );
    });
    socket.on('pong', () => {
      this.#isAwaitingPong = false;
    });
    socket.on('close', () => clearTimeout(this.#authTimer));
  }

  get isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  sendMessage(message) {
    this.sendPayload(JSON.stringify(message));
  }

  sendPayload(payload) {
    // A client that stops reading would otherwise grow this buffer without bound.
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.#socket.terminate();
      return;
    }
    this.#socket.send(payload, { binary: false });
  }

  /** Terminates the socket if it did not answer the previous heartbeat. */
  runHeartbeat() {
    if (this.#isAwaitingPong) {
      this.#socket.terminate();
      return;
    }
    this.#messageCount = 0;
    this.#isAwaitingPong = true;
    this.#socket.ping();
  }

  close(code, reason) {
    this.#socket.close(code, reason);
  }
}
