import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { sharedPath } from '../../../../dev/server/local-defaults';
import { contentContext } from '../../../../test/support/books';
import { prepareBook } from '../../books/prepare';
import { loadSpanish } from '../../spanish/load';
import { readClassics } from '../classics/classics';
import { levelOf } from '../level';

const mirror = sharedPath('content');
const context = contentContext({ CONTENT_MIRROR: mirror });
const classics = new Map((await readClassics()).map((work) => [work.entry.id, work]));

const DEBRIS = {
  "the distributor's name": /(?<!biblia de )gutenberg|e-?book/i,
  English: /\b(and|of|with|which|page|note:|footnote)(?!\p{L})/u,
  'brackets or markup': /[[\]{}<>_#\\|]|&\w+;/,
  'a page or note number': /\p{L}[.,;!?»]?\d|\d\p{Ll}|\(\d{1,3}\)|^\d+\.?$/u,
  'hyphens for a dash': /[—-]{2}|(^| )-/,
  'a wrong encoding': /Ã|\ufffd|[\u0080-\u009f]/,
  'loose white space': /^\s|\s$|\s\s/,
  "a volume's title page": /^(tomo \w+|fin de la .*parte.*|índice)$/i,
};

// Cervantes himself begins a chapter in mid-sentence.
const BROKEN_DROP_CAP = /^(?!el cual aún)\p{Ll}|^\p{Lu}{2,}\P{L}+\p{Ll}/u;

const blocksOf = (chapters) => chapters.flatMap((chapter) => chapter.blocks);
const textOf = (blocks) => blocks.map((block) => block.text).join('\n');
const countWords = (blocks) => textOf(blocks).match(/\p{L}+/gu)?.length ?? 0;
const read = (id) => classics.get(id).readSource(context);

function debrisIn({ kind, text }) {
  const found = Object.keys(DEBRIS).filter((name) => DEBRIS[name].test(text));
  if (kind !== 'verse' && text.includes('\n')) found.push('a line break in prose');
  return found.map((name) => `${name}: ${text}`);
}

describe.skipIf(!mirror)('the classics (skipped without ../shared/content)', () => {
  const surveyed = mirror && JSON.parse(readFileSync(`${mirror}/books/sources.json`, 'utf8'));

  it.each([...classics.keys()])('%s is whole and clean', async (id) => {
    const { title, chapters, firstStoryChapter } = await read(id);
    const survey = surveyed.flatMap((file) => file.works).find((work) => work.title === title);
    const blocks = blocksOf(chapters);

    expect(blocks.flatMap(debrisIn)).toEqual([]);
    const tolerance = 15 + survey.approxWords / 100;
    expect(Math.abs(countWords(blocks) - survey.approxWords)).toBeLessThan(tolerance);
    expect(classics.get(id).entry.edition === 'abridged').toBe(survey.knownOmissions);

    expect(chapters.length).toBeGreaterThanOrEqual(survey.chapterCount - 1);
    expect(new Set(chapters.map((chapter) => chapter.title)).size).toBe(chapters.length);
    expect(countWords(chapters[firstStoryChapter].blocks)).toBeGreaterThan(100);
    for (const chapter of chapters) {
      const opening = chapter.blocks.find((block) => block.kind === 'paragraph');
      expect(chapter.title).not.toMatch(/[A-HJKM-UWYZ]{3}|^.{110}|[^.]\.$/);
      expect(chapter.blocks[0].kind).toBe('heading');
      expect(opening.text).not.toMatch(BROKEN_DROP_CAP);
    }
  });

  it.each([
    ['marianela', 'paragraph', 'Se puso el sol. Tras el breve crepúsculo'],
    ['maese-perez-el-organista', 'paragraph', 'En Sevilla, en el mismo atrio'],
    ['el-viajero', 'paragraph', 'Fría, glacial era la noche.'],
    ['el-rey-burgues', 'paragraph', '¡Amigo! el cielo está opaco'],
    ['la-ninfa', 'paragraph', 'En el castillo que'],
    ['raton-perez', 'paragraph', 'Entre la muerte del rey que rabió'],
    ['raton-perez', 'verse', 'En el Hospital del Rey\nHay un ratón con tercianas,'],
    ['los-pazos-de-ulloa', 'paragraph', 'De los párrocos de las inmediaciones'],
    ['don-quijote-1', 'verse', 'O le falta al Amor conocimiento,\no le sobra crueldad'],
    ['la-gitanilla', 'verse', 'Árbol preciosísimo,\nQue tardó'],
    ['la-barraca', 'note', '¡Buen día nos dé Dios!'],
    ['angelina', 'heading', 'XXXIV'],
  ])('%s has a %s that begins %j', async (id, kind, beginning) => {
    const blocks = blocksOf((await read(id)).chapters);
    expect(blocks.find((block) => block.text.startsWith(beginning))?.kind).toBe(kind);
  });

  it('rates the easiest classics B1, and the easiest of the Golden Age C1', async () => {
    const spanish = await loadSpanish(context);
    const levels = [];
    for (const id of ['los-ojos-sombrios', 'marianela', 'el-gnomo', 'lazarillo-de-tormes']) {
      const { outline, sentenceCount } = await prepareBook(await read(id), spanish);
      levels.push(levelOf({ ...outline, ...classics.get(id).entry, sentenceCount }));
    }
    expect(levels).toEqual(['B1', 'B1', 'B2', 'C1']);
  });
});
