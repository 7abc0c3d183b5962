const TRANSLATIONS = new Map([
  ['La casa es grande.', 'The house is big.'],
  ['El gato duerme.', 'The cat is sleeping.'],
  ['La mesa cojea.', 'The table wobbles.'],
  ['El río baja hacia el mar.', 'The river runs down to the sea.'],
  [
    'Una noche de invierno vino a su puerta un viajero, muerto de frío.',
    'One winter night a traveler came to his door, freezing cold.',
  ],
]);

/**
 * Answers from a small map, and any other sentence with "English for: …". A test can set
 * `timesOut`, set `name` to null for an engine that is not ready, and read what was `asked`.
 */
export function createCannedEngine() {
  const engine = {
    name: 'canned',
    timesOut: false,
    asked: [],
    ready: () => engine.name,
    async translate(text) {
      engine.asked.push(text);
      if (engine.timesOut) throw new DOMException('The translation timed out.', 'TimeoutError');
      return TRANSLATIONS.get(text) ?? `English for: ${text}`;
    },
  };
  return engine;
}
