import { describe, expect, it } from 'vitest';

import { offlineContent, tap } from '../../../../test/support/spanish';
import { loadSpanish } from '../load';
import { detectVariety } from '../text/variety';

const spanish = await loadSpanish(offlineContent());
const UNMARKED = { isModern: false, isAmerican: false };
const MODERN = { isModern: true, isAmerican: false };
const MODERN_AMERICAN = { isModern: true, isAmerican: true };

function getBubble(markedSentence, variety) {
  const analyze = (text) => spanish.analyze(text, variety);
  return tap({ ...spanish, analyze }, markedSentence).bubble;
}

describe('detectVariety', () => {
  it.each([
    ['El hidalgo subió al coche.', UNMARKED],
    ['Miraba las fotos.', MODERN],
    ['Ahorita llega el taxi.', MODERN_AMERICAN],
  ])('classifies "%s"', (text, expected) => expect(detectVariety([text])).toEqual(expected));

  it('ignores a marker inside a longer word', () => {
    expect(detectVariety(['Un telegrama anunció el terremoto.'])).toEqual(UNMARKED);
  });

  it('ignores a single marker in a long text', () => {
    const paragraphs = Array(4000).fill('El hidalgo subió al coche.');
    expect(detectVariety(['Descargado de internet.', ...paragraphs])).toEqual(UNMARKED);
  });
});

describe('a variety cue', () => {
  it.each([
    ['Subió al *coche.', UNMARKED, 'carriage, car'],
    ['Subió al *coche.', MODERN, 'car'],
    ['Limpió el *piso.', MODERN, 'apartment'],
    ['Limpió el *piso.', MODERN_AMERICAN, 'floor'],
    ['Subió al *carro.', MODERN_AMERICAN, 'car'],
  ])('glosses "%s" in %o as "%s"', (markedSentence, variety, expected) => {
    expect(getBubble(markedSentence, variety)).toBe(expected);
  });

  it('yields to a cue in the sentence', () => {
    expect(getBubble('Subió al *coche de caballos.', MODERN)).toBe('carriage, coach');
  });

  it("defaults to the paragraph's variety", () => {
    expect(tap(spanish, 'Salió del aeropuerto. Subió al *coche.').bubble).toBe('car');
  });
});
