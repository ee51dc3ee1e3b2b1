import { EventEmitter, once } from 'node:events';

const WAIT_TIMEOUT_MS = 20_000;

/** Records items that arrive asynchronously, and lets a test wait for one. */
export function createRecorder() {
  const items = [];
  const consumedItems = new Set();
  const emitter = new EventEmitter().setMaxListeners(0);

  function addItem(item) {
    items.push(item);
    emitter.emit('item');
  }

  /** Resolves to the oldest matching item that no earlier call returned. */
  async function waitForItem(predicate) {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    const findItem = () =>
      items.find(item => !consumedItems.has(item) && predicate(item));
    while (!findItem()) {
      await once(emitter, 'item', { signal });
    }
    const item = findItem();
    consumedItems.add(item);
    return item;
  }

  return { items, addItem, waitForItem };
}
