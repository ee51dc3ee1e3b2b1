const DATE_HEADER_RESOLUTION_MS = 1000;

/** Tracks server time as an offset from the phone's clock, which can be wrong. */
export function createServerClock() {
  let offsetMs = 0;

  return {
    getNow: () => Date.now() + offsetMs,
    synchronize(dateHeader) {
      const serverTime = Date.parse(dateHeader);
      if (!Number.isNaN(serverTime)) {
        offsetMs = serverTime + DATE_HEADER_RESOLUTION_MS / 2 - Date.now();
      }
    },
  };
}
