import fc from 'fast-check';
import { expect, test } from 'vitest';

import { epubFiles, PNG, PROSE, zip } from '../../../../../test/support/epub';
import { readTestEpub, textsOf } from '../../../../../test/support/epub-reading';
import { getFileErrorCode } from '../fault';

const SEEDED = { seed: 1605, numRuns: 300 };

const TAGS = [
  ...'p div span i h1 h2 li ul td tr table pre blockquote sup aside section'.split(' '),
  'div class="stanza"',
  'p class="verse"',
  'aside epub:type="footnote" id="n"',
  'span class="footnote"',
  'span class="pagenum"',
  'div class="dropcap"',
  'a epub:type="noteref" href="#n"',
  'a href="1.xhtml#c"',
  'p id="c"',
];
const WORDS = ['casa ', 'Niño', 'árbol. ', '¿Qué? ', 'ven- ', 'Capítulo primero ', 'pan, '];
const MARKUP = TAGS.flatMap((tag) => [`<${tag}>`, `</${tag.split(' ')[0]}>`]);
const EMPTY = [
  '<br/>',
  '<hr/>',
  '\n',
  '<a id="c"/>',
  '<a href="1.xhtml#n">[1]</a>',
  '<a href="#c">*</a>',
];

const lettersOf = (text) => [...(text.match(/\p{L}/gu) ?? [])].sort().join('');

function expectWellFormed({ chapters, firstStoryChapter }) {
  expect(chapters[firstStoryChapter]).toBeDefined();
  for (const { title, blocks } of chapters) {
    expect(title).not.toBe('');
    expect(blocks.some((block) => block.text)).toBe(true);
    expect(blocks.filter(({ kind, text }) => (kind === 'break') !== (text === ''))).toEqual([]);
    expect(blocks.filter(({ kind, text }) => kind !== 'verse' && text.includes('\n'))).toEqual([]);
  }
}

test('no letter is lost or added, however the markup is tangled', async () => {
  const piece = fc.oneof(...[WORDS, MARKUP, MARKUP, EMPTY].map((list) => fc.constantFrom(...list)));
  const page = fc
    .array(piece, { maxLength: 60, size: 'max' })
    .map((pieces) => `${pieces.join('')}Fin`);
  const nav = fc.subarray([
    ['Uno', '0.xhtml'],
    ['Dos', '0.xhtml#c', [['I', '1.xhtml']]],
    ['Niño', '1.xhtml#c'],
  ]);
  const head = fc.constantFrom('', '<meta content="pdftohtml"/>');

  await fc.assert(
    fc.asyncProperty(page, page, nav, head, async (first, second, nav, head) => {
      const book = await readTestEpub({
        nav,
        head,
        pages: { '0.xhtml': first, '1.xhtml': second },
      });
      expectWellFormed(book);
      expect(lettersOf(textsOf(book).join())).toBe(
        lettersOf((first + second).replace(/<.*?>/g, '')),
      );
    }),
    SEEDED,
  );
});

const SOUND = epubFiles({
  cover: PNG,
  pages: {
    'a.xhtml': `<h1>Uno</h1><p>${PROSE}<a href="b.xhtml#n">[1]</a></p>`,
    'b.xhtml': '<h1 id="b">Dos</h1><p class="verse">Sol<br/>y mar.</p><p id="n">[1] Nota.</p>',
  },
  nav: [['Uno', 'a.xhtml', [['Dos', 'b.xhtml#b']]]],
  ncx: [['Uno', 'a.xhtml']],
});

const damages = fc.array(
  fc.record({
    at: fc.nat(),
    lost: fc.option(fc.nat(200), { freq: 2 }),
    added: fc.uint8Array({ maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 3 },
);

/** With no `lost`, the added bytes overwrite as many. */
function damage(bytes, { at, lost, added }) {
  const start = at % (bytes.length + 1);
  return Buffer.concat([
    bytes.subarray(0, start),
    added,
    bytes.subarray(start + (lost ?? added.length)),
  ]);
}

const expectBookOrRefusal = (bytes) =>
  readTestEpub(bytes).then(
    expectWellFormed,
    (error) => void expect(getFileErrorCode(error)).toBeTruthy(),
  );

test('a damaged zip gives a book or a refusal', async () => {
  const bytes = zip(SOUND);
  await fc.assert(
    fc.asyncProperty(damages, (list) => expectBookOrRefusal(list.reduce(damage, bytes))),
    SEEDED,
  );
});

test('a damaged file inside a sound zip gives a book or a refusal', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(SOUND)), damages, (path, list) =>
      expectBookOrRefusal(zip({ ...SOUND, [path]: list.reduce(damage, Buffer.from(SOUND[path])) })),
    ),
    SEEDED,
  );
});
