import { SOCKET_CLOSE_CODES } from '@lamplike/rules';

const AUTH_TIMEOUT_MS = 4000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_FRAMES_PER_HEARTBEAT = 200;

/** One client's socket, with its sign-in state and its resource limits. */
export class Connection {
  viewer = null;
  questionIds = new Set();
  #socket;
  #frameCount = 0;
  #isAwaitingPong = false;

  /** `handleMessage` is called for one message at a time, in arrival order. */
  constructor(socket, handleMessage) {
    this.#socket = socket;
    const authTimer = setTimeout(() => {
      this.close(SOCKET_CLOSE_CODES.policyViolation, 'Authentication timeout');
    }, AUTH_TIMEOUT_MS);
    const heartbeatTimer = setInterval(
      () => this.#runHeartbeat(),
      HEARTBEAT_INTERVAL_MS,
    );

    let previousMessage = Promise.resolve();
    socket.on('message', data => {
      clearTimeout(authTimer);
      this.#countFrame();
      if (this.isOpen) {
        previousMessage = previousMessage.then(
          () => this.isOpen && handleMessage(this, data),
        );
      }
    });
    socket.on('ping', () => this.#countFrame());
    socket.on('pong', () => {
      this.#isAwaitingPong = false;
    });
    socket.on('close', () => {
      clearTimeout(authTimer);
      clearInterval(heartbeatTimer);
    });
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

  close(code, reason) {
    this.#socket.close(code, reason);
  }

  #countFrame() {
    this.#frameCount += 1;
    if (this.#frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      this.close(SOCKET_CLOSE_CODES.policyViolation, 'Message rate exceeded');
    }
  }

  /** Terminates the socket if it did not answer the previous heartbeat. */
  #runHeartbeat() {
    if (this.#isAwaitingPong) {
      this.#socket.terminate();
      return;
    }
    this.#frameCount = 0;
    this.#isAwaitingPong = true;
    this.#socket.ping();
  }
}
