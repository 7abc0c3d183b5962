import type { Entry } from '../dictionary/entry';
import type { FindEntries } from '../dictionary/lexicon';
import { Multimap } from '../text/multimap';
import { addSyllables, equalsWithoutAccents, isMonosyllable, stripAccents } from '../text/accents';
import { inflection, rarer, type FindForms, type Inflection } from './inflection';

const PLURAL_SHARE = 0.3;
const FEMININE_NOUN_SHARE = 0.2;
const GENDERED_ADJECTIVE_SHARE = 0.5;
const ONE_FORM_FOR_BOTH_GENDERS = /(?:erior|^mejor|^peor|^mayor|^menor|color|cortés|marrón|afín)$/;

function feminineOf(word: string): string | null {
  if (/os?$/.test(word)) return word.replace(/o(s?)$/, 'a$1');
  if (/[eo]te$/.test(word)) return `${word.slice(0, -1)}a`;
  if (ONE_FORM_FOR_BOTH_GENDERS.test(word)) return null;
  return /(?:or|[óáí]n|és|ñol|aluz)$/.test(word) ? addSyllables(word, 'a') : null;
}

/** Empty for words such as lunes and tijeras, whose one form may be either number. */
export function pluralsOf(word: string): string[] {
  if (/[aeiouéó]$/.test(word)) return [`${word}s`];
  if (/[áíú]$/.test(word)) return [`${word}es`, `${word}s`];
  if (/[aeiou][sx]$/.test(word) && !isMonosyllable(word)) return [];
  const plural = addSyllables(word.replace(/z$/, 'c'), 'es');
  return /[lrndzjsy]$/.test(word) ? [plural] : [plural, `${word}s`];
}

function singularsOf(entry: Entry): Inflection[] {
  const { lemma, pos, gender, hasFeminine } = entry;
  if (pos === 'noun') {
    const base = inflection(entry, lemma, { gender: gender === 'mf' ? null : gender });
    if (!hasFeminine) return [base];
    const standard = feminineOf(lemma) ?? lemma.replace(/e?$/, 'a');
    return [base, inflection(entry, standard, { gender: 'f', share: FEMININE_NOUN_SHARE })];
  }
  const feminine = feminineOf(lemma);
  if (!feminine) return [inflection(entry, lemma)];
  return [
    inflection(entry, lemma, { gender: 'm', share: GENDERED_ADJECTIVE_SHARE }),
    inflection(entry, feminine, { gender: 'f', share: GENDERED_ADJECTIVE_SHARE }),
  ];
}

function regularForms(entry: Entry): Inflection[] {
  const { lemma, pos } = entry;
  if (pos === 'verb') return [];
  if (pos !== 'noun' && pos !== 'adjective' && !lemma.endsWith('ientos')) {
    return [inflection(entry, lemma.toLowerCase())];
  }
  const forms = singularsOf(entry);
  for (const singular of forms.slice()) {
    const traits = { gender: singular.gender, share: singular.share * PLURAL_SHARE, plural: true };
    for (const plural of pluralsOf(singular.standard)) {
      singular.plural = false;
      forms.push(inflection(entry, plural, traits));
    }
  }
  return forms;
}

/** Two columns are singular and plural. Four are masculine and feminine of each. */
function listedForms(entry: Entry, row: string): Inflection[] {
  const columns = row.split(' ');
  const genders = columns.length === 4 ? (['m', 'f'] as const) : [];
  return columns.flatMap((column, index) =>
    column
      .split('/')
      .filter((standard) => standard !== '-')
      .map((standard) =>
        inflection(entry, standard, {
          gender: genders[index % 2],
          plural: index >= columns.length / 2,
          share: (index >= columns.length / 2 ? PLURAL_SHARE : 1) / (genders.length || 1),
        }),
      ),
  );
}

function possibleLemmas(plain: string): string[] {
  const lemmas = [plain];
  const singular = plain.endsWith('s') ? plain.slice(0, -1) : plain;
  if (singular !== plain) lemmas.push(singular);
  if (plain.endsWith('es')) lemmas.push(plain.slice(0, -2));
  if (plain.endsWith('ces')) lemmas.push(`${plain.slice(0, -3)}z`);
  const stem = singular.endsWith('a') ? singular.slice(0, -1) : '';
  if (stem) lemmas.push(`${stem}o`, `${stem}e`, `${stem}os`, stem);
  return lemmas;
}

/** Reads any word but a verb. */
export function createNominalForms(find: FindEntries, irregularForms: string[][]): FindForms {
  const listed = new Multimap<Inflection>();
  const irregular = new Set<Entry>();
  for (const [lemma = '', classes = '', row = ''] of irregularForms) {
    for (const entry of find(stripAccents(lemma))) {
      if (entry.lemma !== lemma || !entry.isOwn || !classes.split(' ').includes(entry.pos))
        continue;
      irregular.add(entry);
      for (const form of listedForms(entry, row)) listed.add(stripAccents(form.standard), form);
    }
  }

  return (plain) => {
    const forms = [...listed.get(plain)];
    for (const lemma of possibleLemmas(plain)) {
      for (const entry of find(lemma)) {
        if (irregular.has(entry)) continue;
        forms.push(
          ...regularForms(entry).filter((form) => equalsWithoutAccents(form.standard, plain)),
        );
      }
    }
    // La política is seldom a woman in politics.
    const hasOwnEntry = forms.some(({ entry }) => entry.isOwn && entry.gender === 'f');
    return hasOwnEntry
      ? forms.map((form) => (form.entry.hasFeminine ? rarer(form, 0.05) : form))
      : forms;
  };
}
