/** Runs with real time, and can be moved. */
export function createTestClock(offset = 0) {
  return {
    now: () => Date.now() + offset,
    advance(ms) {
      offset += ms;
    },
  };
}
