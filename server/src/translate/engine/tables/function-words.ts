import { wordSet } from '../../../spanish/text/word-set';

/** Variant spellings, under the one lemma that the passes test for. */
export const LEMMA_VARIANTS = new Map(
  Object.entries({ e: 'y', u: 'o', mas: 'pero', sólo: 'solo', solamente: 'solo', jamás: 'nunca' }),
);

export const INTERROGATIVES = new Set([
  ...wordSet('qué quién cuál cuánto cuán cómo dónde adónde cuándo'),
  'por qué',
  'para qué',
  'cuánto tiempo',
  'desde cuándo',
  'hasta dónde',
  'lo mucho que',
  'qué es lo que',
  'qué diablos',
  'qué demonios',
]);

/** English adverbs that stand after the first auxiliary, or else before the verb. */
export const MEDIAL_ADVERBS = new Set([
  ...wordSet(`
    already almost also always barely certainly even ever generally hardly just never normally often
    only probably rarely really scarcely seldom simply still surely usually yet`),
  'no longer',
  'not even',
  'not only',
  'not yet',
  'hardly ever',
]);

/** Adverbs that modify the noun phrase after them. */
export const FOCUS_ADVERBS = new Set([
  ...wordSet('apenas aun casi hasta incluso más menos no solo'),
  'al menos',
  'alrededor de',
  'cerca de',
  'por lo menos',
]);

/** The English of each adverb when it grades an adjective or another adverb. */
export const DEGREE_ADVERBS = new Map(
  Object.entries({
    muy: 'very',
    tan: 'so',
    más: 'more',
    menos: 'less',
    mucho: 'much',
    poco: 'not very',
    'un poco': 'a little',
    'un tanto': 'somewhat',
    algo: 'somewhat',
    bastante: 'quite',
    harto: 'quite',
    demasiado: 'too',
    casi: 'almost',
    medio: 'half',
    recién: 'newly',
    qué: 'how',
    cuán: 'how',
    'cada vez más': 'more and more',
  }),
);

/** The English of each negative word when the clause already has a negation. */
export const NEGATIVE_CONCORD = new Map(
  Object.entries({
    nada: 'anything',
    'nada más': 'anything else',
    nadie: 'anyone',
    'nadie más': 'anyone else',
    ninguno: 'any',
    nunca: 'ever',
    'nunca más': 'ever again',
    tampoco: 'either',
    todavía: 'yet',
    aún: 'yet',
    ni: 'or',
    'ni siquiera': 'even',
    'a ninguna parte': 'anywhere',
    'en ninguna parte': 'anywhere',
    'por ninguna parte': 'anywhere',
    'otra cosa': 'anything else',
  }),
);
