import { isFigure } from '../morphology/figures';
import { isCapitalized } from '../text/tokens';
import { wordSet } from '../text/word-set';
import { agree } from './agreement';
import { wordBefore, type Candidate, type Word } from './word';

/** A capitalized word after one of these is somebody's name. */
const TITLES = wordSet(`
  don doña señor señora señorita señorito tío tía san santo fray sor padre madre hermano hermana
  doctor maese capitán general coronel licenciado maestro`);
/** Words that keep their meaning when respect or old custom gives them a capital. */
const CAPITALIZED_BY_CUSTOM = wordSet(`
  usted majestad excelencia alteza merced señoría ilustrísima papá mamá rey reina conde condesa duque
  duquesa marqués marquesa virgen enero febrero marzo abril mayo junio agosto septiembre octubre
  noviembre diciembre lunes martes miércoles jueves viernes sábado norte sur oeste nuestro vuestro obispo arzobispo
  papa cura canónigo arcipreste arcediano provisor magistral monseñor ministro presidente alcalde
  gobernador juez corregidor inspector director príncipe princesa caballero usía navidad pascua
  carnaval semana palacio iglesia patria gobierno oriente occidente santísimo setiembre`);

const ABSTRACT_NOUN = /...(?:[cs]ión|[dt]ad|ía|ismo|ica|ncia|icia|eza|ina|ura)$/;

const isName = ({ role }: Candidate) => role === 'name';

function keepsItsMeaning({ entry, role }: Candidate): boolean {
  if (entry.isOwn && role === 'noun' && ABSTRACT_NOUN.test(entry.lemma)) return true;
  return TITLES.has(entry.lemma) || CAPITALIZED_BY_CUSTOM.has(entry.lemma) || isFigure(entry);
}

/** In la Iglesia or Semana Santa, the word before makes it part of an ordinary noun phrase. */
function continuesPhrase(before: Word, candidate: Candidate): boolean {
  const { chosen } = before;
  if (!candidate.entry.isOwn || candidate.suffix || !agree(chosen, candidate)) return false;
  if (TITLES.has(chosen.lemma) && chosen.lemma !== 'santo') return false;
  if (candidate.role === 'adjective' && chosen.role === 'noun') return true;
  const isModifier =
    chosen.pos === 'determiner' ||
    chosen.roleAhead === 'article' ||
    chosen.roleAhead === 'al' ||
    (chosen.role === 'adjective' && isCapitalized(before.surface));
  return isModifier && (candidate.role === 'noun' || candidate.role === 'adjective');
}

function inMidSentence(words: Word[], index: number, word: Word): readonly Candidate[] {
  const names = word.candidates.filter(isName);
  const customary = word.candidates.filter(keepsItsMeaning);
  const before = wordBefore(words, index);
  if (word.isKnownName && !customary.some(({ entry }) => entry.lemma === 'santo')) return names;
  if (customary.length > 0) return customary;
  const common = word.candidates.filter((candidate) => !isName(candidate));
  if (common[0] && common[0].band === 0 && common[0].role !== 'noun') return common;
  const continuing = before ? common.filter((candidate) => continuesPhrase(before, candidate)) : [];
  return continuing.length > 0 ? continuing : names;
}

/**
 * Decides between name and common word wherever a capital is not owed to the word's position.
 * Elsewhere both stay, and the tagger weighs them.
 */
export function settleNames(words: Word[]): void {
  words.forEach((word, index) => {
    if (word.gap === 'opening' || word.candidates.length === 1 || !word.candidates.some(isName))
      return;
    if (word.surface.length > 1 && word.surface === word.surface.toUpperCase()) return;
    word.candidates = inMidSentence(words, index, word);
    word.chosen = word.candidates[0] ?? word.chosen;
  });
}
