import { wordSet } from '../text/word-set';
import { findEarlierVerb, getWord, wordAfter, wordBefore, type Candidate, type Word } from './word';

/** At the start of a spoken clause, these are commands more often than statements. */
const COMMAND_VERBS = wordSet(`
  abrir acabar aguantar aguardar andar apagar apartar aprender apretar aprovechar apuntar arreglar
  atender avisar ayudar bajar beber buscar callar caminar cantar cerrar coger comer comprar confiar
  considerar contar contestar continuar correr cortar cuidar decir dejar descansar descuidar
  despertar disculpar dormir echar elegir empujar encender entrar escoger escribir escuchar esperar
  estudiar guardar hablar huir imaginar intentar lavar leer levantar limpiar llamar llenar llevar
  mandar meter mirar obedecer olvidar pasar pedir pensar perdonar preguntar preparar probar procurar
  quitar recoger recordar repetir respirar responder rezar sacar seguir soltar subir tirar tomar
  traer vender volver ir salir venir poner tener hacer`);
const COMMAND_LEAD_INS = wordSet('y e o pero pues ahora luego después entonces conque primero');
const SECOND_PERSON_WORDS = wordSet('tú tu tus te ti contigo');
const EVIDENCE_REACH = 8;

/** An imperative, or a subjunctive that opens its clause: no llores, venga usted. */
function isCommand(words: Word[], index: number): boolean {
  const tense = getWord(words, index)?.chosen.tense;
  if (tense !== 'subj') return tense === 'imp';
  let start = index;
  if (wordBefore(words, start)?.chosen.role === 'clitic') start -= 1;
  if (wordBefore(words, start)?.key === 'no') start -= 1;
  return !wordBefore(words, start);
}

export function followsCommand(words: Word[], index: number): boolean {
  return isCommand(words, findEarlierVerb(words, index));
}

function addressesListener(words: Word[], index: number): boolean {
  return words
    .slice(Math.max(0, index - EVIDENCE_REACH), index + EVIDENCE_REACH)
    .some(
      ({ key, chosen }) =>
        SECOND_PERSON_WORDS.has(key) || chosen.person === '2s' || chosen.tense === 'imp',
    );
}

/** The evidence that a form such as espera is the imperative and not the present. */
export function scoreImperative(words: Word[], index: number, verb: Candidate): number {
  const before = wordBefore(words, index);
  const next = wordAfter(words, index);
  const tone = words[index]?.tone;
  if (verb.pronouns.length > 0) return before || next ? 0 : 2;
  if (tone === 'question' || next?.chosen.lemma === 'usted' || words[index]?.followsSpeech) {
    return -3;
  }
  // Sé is "I know" unless a cue of ser holds.
  if (verb.standard === 'sé') return -4;
  if (before && !COMMAND_LEAD_INS.has(before.key)) return 0;
  if (followsCommand(words, index)) return before ? 5 : 2;
  if (!before && !next) return 2;
  if (!COMMAND_VERBS.has(verb.lemma)) return 0;
  const opensShortSentence = index === 0 && words.length <= EVIDENCE_REACH;
  if (tone !== 'speech' && !opensShortSentence && !addressesListener(words, index)) return 0;
  if (!before) return 1.5;
  return wordBefore(words, index - 1) ? 0 : 6;
}
