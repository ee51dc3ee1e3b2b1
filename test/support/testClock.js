/** A clock that runs at normal speed from a time that the test controls. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setTime(isoTime) {
      offsetMs = Date.parse(isoTime) - Date.now();
    },
  };
}
