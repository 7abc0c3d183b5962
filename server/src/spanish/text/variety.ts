import { wordSet } from './word-set';

/** Properties of a whole text that select senses: coche is "car" or "carriage" by the book. */
export type Variety = {
  /** Set after about 1950. */
  isModern: boolean;
  /** Written in Latin American Spanish. */
  isAmerican: boolean;
};

const MAX_SAMPLE_CHARS = 300_000;
/** A property holds when the sample has more than one of its markers per this many characters. */
const CHARS_PER_MARKER = 50_000;

function compileMarkers(words: string): RegExp {
  const alternatives = [...wordSet(words)].join('|');
  return new RegExp(`(?<![a-zà-ü])(?:${alternatives})(?:e?s)?(?![a-zà-ü])`, 'g');
}

const MODERN_MARKERS = compileMarkers(`
  adrenalina aeropuerto aparcado aparcamiento aparcar aparcó autobús autopista bolígrafo cafetería
  camioneta champú chándal computadora cremallera discoteca email estacionamiento estrés euro foto
  furgoneta gasolinera hamburguesa helicóptero internet lavadora maletero microondas moto nevera
  ordenador parabrisas pizza refrigerador retrovisor salpicadero sudadera supermercado
  taxi taxista tele televisión televisor video vídeo whatsapp wifi yogur`);
const AMERICAN_MARKERS = compileMarkers(`
  ahorita ándale balacera boleto boludo boluda cajuela chamaco chamaca chamarra chévere chingada
  clóset computadora durazno elevador estacionamiento frijol güey heladera jalar jaló jalaba mesero
  mesera nomás órale overol parqueadero pendejo pibe piba podés querés remera sabés tenés`);

function sampleText(paragraphs: Iterable<string>): string {
  let sample = '';
  for (const paragraph of paragraphs) {
    if (sample.length >= MAX_SAMPLE_CHARS) break;
    sample += `${paragraph}\n`;
  }
  return sample.slice(0, MAX_SAMPLE_CHARS).toLowerCase();
}

/** Classifies a text by the rate of marker words in its first `MAX_SAMPLE_CHARS` characters. */
export function detectVariety(paragraphs: Iterable<string>): Variety {
  const sample = sampleText(paragraphs);
  const isFrequent = (markers: RegExp) =>
    (sample.match(markers)?.length ?? 0) > sample.length / CHARS_PER_MARKER;
  return { isModern: isFrequent(MODERN_MARKERS), isAmerican: isFrequent(AMERICAN_MARKERS) };
}
