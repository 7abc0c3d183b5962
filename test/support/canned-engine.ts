export function createCannedEngine() {
  return {
    ready: () => 'canned',
    translate: async (text) => `English for: ${text}`,
    stop: async () => {},
  };
}
