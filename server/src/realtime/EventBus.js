import { EventEmitter } from 'node:events';
import pRetry from 'p-retry';
import pg from 'pg';
import { getConnectionOptions } from '../database/connectionOptions.js';

const CHANNEL = 'lamplike_events';
const HEALTH_CHECK_INTERVAL_MS = 1000;
const MAX_OFFLINE_EVENT_COUNT = 10_000;
const RECONNECT_BACKOFF = {
  retries: Infinity,
  minTimeout: 100,
  maxTimeout: 1000,
};

/**
 * Carries events to every server process through LISTEN/NOTIFY. Emits 'event'
 * for each one. Every new connection publishes 'process.connected', because the
 * outage or crash before it may have lost events in either direction.
 *
 * NOTIFY runs after the commit and in batches: inside a transaction it takes a
 * cluster-wide lock that serializes all commits.
 */
export class EventBus extends EventEmitter {
  #connectionOptions;
  #logger;
  #client = null;
  #pendingPayloads = [];
  #flushPromise = null;
  #healthCheckTimer;
  #closeController = new AbortController();

  constructor(settings, logger) {
    super();
    this.#connectionOptions = getConnectionOptions(settings);
    this.#logger = logger;
  }

  async connect() {
    const client = new pg.Client(this.#connectionOptions);
    client.on('error', error => this.#handleConnectionLoss(client, error));
    client.on('notification', ({ payload }) =>
      this.emit('event', JSON.parse(payload)),
    );
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      this.#closeController.signal.throwIfAborted();
    } catch (error) {
      client.end();
      throw error;
    }
    this.#client = client;
    // Flushes even an empty batch: only a query's timeout detects a dead network.
    this.#healthCheckTimer = setInterval(
      () => this.#scheduleFlush(),
      HEALTH_CHECK_INTERVAL_MS,
    );
    this.publishEvent({ type: 'process.connected' });
  }

  /** `event` must serialize to under 8,000 bytes, so it carries ids and no text. */
  publishEvent(event) {
    if (
      this.#client ||
      this.#pendingPayloads.length < MAX_OFFLINE_EVENT_COUNT
    ) {
      this.#pendingPayloads.push(JSON.stringify(event));
      this.#scheduleFlush();
    }
  }

  async close() {
    this.#closeController.abort();
    await this.#flushPromise;
    await this.#detachClient()?.end();
  }

  #scheduleFlush() {
    // Deferred by a microtask, so that one transaction's events share a batch.
    this.#flushPromise ??= Promise.resolve().then(() => this.#flushPayloads());
  }

  async #flushPayloads() {
    while (this.#client) {
      const client = this.#client;
      const batch = [...this.#pendingPayloads];
      try {
        await client.query({
          name: 'publish_events',
          text: 'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
          values: [CHANNEL, batch],
        });
        this.#pendingPayloads.splice(0, batch.length);
      } catch (error) {
        this.#handleConnectionLoss(client, error);
      }
      if (this.#pendingPayloads.length === 0) {
        break;
      }
    }
    this.#flushPromise = null;
  }

  #detachClient() {
    const client = this.#client;
    this.#client = null;
    clearInterval(this.#healthCheckTimer);
    return client;
  }

  async #handleConnectionLoss(client, error) {
    if (client !== this.#client) {
      return;
    }
    this.#logger.warn({ error }, 'Event bus connection lost');
    this.#detachClient().end();
    try {
      await pRetry(() => this.connect(), {
        ...RECONNECT_BACKOFF,
        signal: this.#closeController.signal,
      });
    } catch {
      // With unlimited retries, only close() ends the attempts.
      return;
    }
    this.#logger.info('Event bus reconnected');
  }
}
