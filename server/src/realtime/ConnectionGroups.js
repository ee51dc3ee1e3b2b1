/** Groups socket connections by a key, such as a question id or a member id. */
export class ConnectionGroups {
  #connectionsByKey = new Map();

  addConnection(key, connection) {
    const connections = this.#connectionsByKey.get(key) ?? new Set();
    this.#connectionsByKey.set(key, connections.add(connection));
  }

  removeConnection(key, connection) {
    const connections = this.#connectionsByKey.get(key);
    connections?.delete(connection);
    if (connections?.size === 0) {
      this.#connectionsByKey.delete(key);
    }
  }

  hasConnections(key) {
    return this.#connectionsByKey.has(key);
  }

  getConnections(key) {
    return [...(this.#connectionsByKey.get(key) ?? [])];
  }

  getKeys() {
    return [...this.#connectionsByKey.keys()];
  }

  broadcastMessage(key, message) {
    if (!this.hasConnections(key)) {
      return;
    }
    // Encoded once for all recipients.
    const payload = Buffer.from(JSON.stringify(message));
    for (const connection of this.#connectionsByKey.get(key)) {
      connection.sendPayload(payload);
    }
  }
}
