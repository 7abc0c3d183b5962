import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { PartOfSpeech } from '@glosa/core/translation';

import manifest from '../../../data/reference-files.json' with { type: 'json' };
import { pinnedFileSchema, readPinnedFile, type ContentContext } from '../../content/pinned-files';
import { stripAccents } from '../text/accents';
import { createEntry, type Entry } from './entry';
import { Multimap } from '../text/multimap';
import { openSenseList, openStarDict, type DefinitionSource } from './wiktionary-files';
import { toSenses, type Definition } from './wiktionary-senses';

type IsWanted = (lemma: string, pos: PartOfSpeech) => boolean;
type MeaningOf = (lemma: string, pos: PartOfSpeech) => string | undefined;

/** The downloaded dictionaries that stand behind our own. */
export type Reference = {
  /** Without accents. */
  lemmas: string[];
  /** Takes a lemma without accents. `ownMeaning` resolves "synonym of" and the like. */
  find(plain: string, isWanted: IsWanted, ownMeaning: MeaningOf): Entry[];
  /** Lemmas of modern spoken Spanish, commonest first. */
  modernRanking: string[];
};

/** Maps a noun to its gender code, followed by "+" when it has a feminine. */
function readGenders(text: string): Map<string, string> {
  const genders = new Map<string, string>();
  for (const [, noun = '', feminine, code = ''] of text.matchAll(
    /^([^\s=#]+)( [^\s=[]+)?[^=\n]*=categories: (MF|M|F)/gm,
  )) {
    if (feminine || !genders.has(noun)) genders.set(noun, feminine ? 'M+' : code);
  }
  return genders;
}

function nounTraits(code: string | undefined): Partial<Entry> {
  if (code === undefined) return {};
  if (code === 'MF') return { gender: 'mf' };
  return { gender: code === 'F' ? 'f' : 'm', hasFeminine: code === 'M+' };
}

/** Wiktionary files some verbs under their pronominal form: arrepentirse. */
function withPronominal(source: DefinitionSource, lemma: string): Definition[] {
  const pronominal = lemma.endsWith('r') ? source.define(`${lemma}se`) : [];
  return [
    ...source.define(lemma),
    ...pronominal.map((each) => ({ ...each, id: `${each.id}r`, labels: 'reflexive' })),
  ];
}

function indexSources(
  sources: DefinitionSource[],
  genders: Map<string, string>,
): Omit<Reference, 'modernRanking'> {
  const lemmas: string[] = [];
  const accented = new Multimap<string>();
  for (const { headwords } of sources) {
    for (const headword of headwords) {
      const lemma = headword.replace(/(?<=[aeií]r)se$/, '');
      const plain = stripAccents(lemma);
      lemmas.push(plain);
      if (plain !== lemma) accented.add(plain, lemma);
    }
  }

  /** A later source answers only for words that the earlier ones lack. */
  function entriesOf(lemma: string, isWanted: IsWanted, meaningOf: MeaningOf): Entry[] {
    for (const source of sources) {
      const definitions = withPronominal(source, lemma);
      const classes = new Set(definitions.map(({ pos }) => pos));
      const wanted = [...classes].filter((pos) => isWanted(lemma, pos));
      const entries = wanted.flatMap((pos) => {
        const senses = toSenses(
          definitions.filter((each) => each.pos === pos),
          (target) => meaningOf(target, pos),
        );
        const traits = pos === 'noun' ? nounTraits(genders.get(lemma)) : {};
        return senses.length > 0 ? [createEntry(lemma, pos, { ...traits, senses })] : [];
      });
      if (entries.length > 0 || wanted.length < classes.size) return entries;
    }
    return [];
  }

  return {
    lemmas,
    find: (plain, isWanted, ownMeaning) =>
      [...new Set([plain, ...accented.get(plain)])].flatMap((lemma) =>
        entriesOf(
          lemma,
          isWanted,
          (target, pos) =>
            ownMeaning(target, pos) ??
            entriesOf(target, (_, each) => each === pos, ownMeaning)[0]?.senses[0]?.english,
        ),
      ),
  };
}

/** Null unless every file can be had, so that a version names one set of answers. */
export async function loadReference(context: ContentContext): Promise<Reference | null> {
  const read = (file: unknown) => readPinnedFile(pinnedFileSchema.parse(file), context);
  const [index, articles, senseList, nouns, frequencies] = await Promise.all([
    read(manifest.wiktionaryIndex),
    read(manifest.wiktionaryArticles),
    read(manifest.wiktionary2015),
    read(manifest.nounGenders),
    read(manifest.modernFrequencies),
  ]);
  if (!index || !articles || !senseList || !nouns || !frequencies) return null;
  const sources = [
    openStarDict(index, await promisify(gunzip)(articles)),
    openSenseList(senseList.toString()),
  ];
  return {
    ...indexSources(sources, readGenders(nouns.toString())),
    modernRanking: Array.from(
      frequencies.toString().matchAll(/^\d+,([^,]+)/gm),
      ([, lemma = '']) => lemma,
    ),
  };
}

/** The word forms that the frequency list counts at least `minCount` times. Empty without it. */
export async function readCommonForms(
  context: ContentContext,
  minCount: number,
): Promise<string[]> {
  const file = await readPinnedFile(pinnedFileSchema.parse(manifest.modernFrequencies), context);
  const forms: string[] = [];
  for (const [, count, form = ''] of file?.toString().matchAll(/(\d+):([^|\n]+)/g) ?? []) {
    if (Number(count) >= minCount) forms.push(form);
  }
  return forms;
}
