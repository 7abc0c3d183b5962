import { describe, expect, test } from 'vitest';

import {
  AES,
  buildEpub,
  buildPictureEpub,
  encryptionXml,
  epubFiles,
  noise,
  PNG,
  PROSE,
  xhtml,
  zip,
} from '../../../../../test/support/epub';
import { outcomeOf, readTestEpub, textsOf } from '../../../../../test/support/epub-reading';
import { readCover } from '../cover';
import { seemsSpanish } from '../language';
import { LIMITS } from '../limits';
import { openEpub } from '../open';

const open = (options) => openEpub(buildEpub(options));

describe('finding the text', () => {
  test('the spine gives the order, and not the manifest', async () => {
    const pages = {
      'c1.xhtml': '<p>Uno.</p>',
      'c2.xhtml': '<p>Dos.</p>',
      'c10.xhtml': '<p>Diez.</p>',
    };
    expect(textsOf(await readTestEpub({ pages }))).toEqual([['Uno.'], ['Dos.'], ['Diez.']]);
  });

  test.each([
    ['pan%26vino.xhtml', 'OPS/pan&vino.xhtml'],
    ['nin%CC%83o.xhtml', 'OPS/ni\u00f1o.xhtml'],
    ['ni\u00f1o.xhtml', 'OPS/nin\u0303o.xhtml'],
    ['sol_&_sombra.xhtml', 'OPS/sol_&_sombra.xhtml'],
    ['100%.xhtml', 'OPS/100%.xhtml'],
    ['a%20b.xhtml', 'OPS/a%20b.xhtml'],
    ['text/Uno.XHTML', 'OPS/Text/uno.xhtml'],
    ['Text\\uno.xhtml', 'OPS\\Text\\uno.xhtml'],
    ['./../uno.xhtml', 'uno.xhtml'],
  ])('the href %s finds the entry %s', async (href, path) => {
    const book = await readTestEpub({
      pages: { [href]: null },
      files: { [path]: xhtml('<p>Aquí.</p>') },
    });
    expect(textsOf(book)).toEqual([['Aquí.']]);
  });

  test.each([
    ['undeclared UTF-8', Buffer.from('<p>cigüeña</p>')],
    [
      'declared ISO-8859-1',
      Buffer.from('<?xml version="1.0" encoding="ISO-8859-1"?><p>cigüeña</p>', 'latin1'),
    ],
    [
      'a charset in a meta tag',
      Buffer.from('<meta charset="windows-1252"><p>cigüeña</p>', 'latin1'),
    ],
    ['UTF-8 with a stale meta tag', Buffer.from('<meta charset="iso-8859-1"><p>cigüeña</p>')],
    ['undeclared ISO-8859-1', Buffer.from('<p>cigüeña</p>', 'latin1')],
    ['UTF-16 with a BOM', Buffer.from('\ufeff<p>cigüeña</p>', 'utf16le')],
  ])('%s', async (_name, page) => {
    expect(textsOf(await readTestEpub({ pages: { 'a.xhtml': page } }))).toEqual([['cigüeña']]);
  });

  test('a folder zipped on a Mac', async () => {
    const entries = Object.entries(epubFiles()).flatMap(([path, data]) => [
      [`__MACOSX/Libro/${path.replace(/[^/]+$/, '._$&')}`, noise(100)],
      [`Libro/${path}`, data],
    ]);
    expect(textsOf(await readTestEpub(zip(Object.fromEntries(entries))))).toEqual([
      ['El molino', PROSE],
    ]);
  });

  test('a package with namespace prefixes', async () => {
    const editPackage = (text) => text.replace(/<(\/?)(?!dc:)(?=\w)/g, '<$1opf:');
    expect(await readTestEpub({ editPackage })).toMatchObject({
      title: 'El molinero',
      author: 'Anónimo',
    });
  });

  test('a missing chapter is noticed', async () => {
    expect(
      (await open({ pages: { 'a.xhtml': '<p>Uno.</p>', 'b.xhtml': null } })).isIncomplete,
    ).toBe(true);
    expect((await open({})).isIncomplete).toBe(false);
  });

  test("a converter's placeholders are no title or author", async () => {
    expect(await open({ title: ' ', author: 'Desconocido' })).toMatchObject({
      title: null,
      author: null,
    });
  });
});

describe('protection', () => {
  const IDPF = 'http://www.idpf.org/2008/embedding';

  test.each([
    ['obfuscated fonts', encryptionXml({ 'letra.otf': IDPF }), 'ready'],
    [
      "Adobe's obfuscated fonts",
      encryptionXml({ 'letra.otf': 'http://ns.adobe.com/pdf/enc#RC' }),
      'ready',
    ],
    [
      'fonts and a chapter',
      encryptionXml({ 'letra.otf': IDPF, 'OPS/uno.xhtml': AES }),
      'copy-protected',
    ],
    [
      "Apple's scheme",
      encryptionXml({ 'OPS/uno.xhtml': 'http://itunes.apple.com/dataenc' }),
      'copy-protected',
    ],
    ['no entries', encryptionXml({}), 'copy-protected'],
    ['no bytes', '', 'copy-protected'],
    ['noise', noise(300), 'copy-protected'],
  ])('an encryption manifest of %s', async (_name, manifest, outcome) => {
    expect(await outcomeOf({ files: { 'META-INF/encryption.xml': manifest } })).toBe(outcome);
  });

  test.each(['rights.xml', 'META-INF/sinf.xml', 'META-INF/license.lcpl'])(
    '%s marks a protected book only when the text is scrambled',
    async (path) => {
      const files = { [path]: '<rights/>' };
      expect(await outcomeOf({ files })).toBe('ready');
      expect(await outcomeOf({ files, pages: { 'a.xhtml': noise(2000) } })).toBe('copy-protected');
    },
  );
});

describe('refusals', () => {
  const many = (count) => Array.from({ length: count }, (_, index) => [`f${index}`, '']);

  /** Changes the size that the zip's directory declares for an entry. */
  function declareSize(bytes, path, size) {
    bytes.writeUInt32LE(size, bytes.lastIndexOf(path) - 22);
    return bytes;
  }

  test.each([
    ['not a zip', 'invalid', () => Buffer.from('%PDF-1.7')],
    ['half a download', 'invalid', () => buildEpub().subarray(0, 600)],
    ['no container', 'invalid', () => ({ files: { 'META-INF/container.xml': null } })],
    ['no package', 'invalid', () => ({ files: { 'OPS/book.opf': null } })],
    ['none of its chapters', 'invalid', () => ({ pages: { 'a.xhtml': null } })],
    ['a chapter of noise', 'invalid', () => ({ pages: { 'a.xhtml': noise(2000) } })],
    [
      'an entry larger than it says',
      'invalid',
      () => declareSize(buildEpub(), 'OPS/uno.xhtml', 10),
    ],
    ['only pictures', 'no-text', buildPictureEpub],
    [
      'too many entries',
      'too-complex',
      () => ({ files: Object.fromEntries(many(LIMITS.entries)) }),
    ],
    [
      'too much unpacked',
      'too-complex',
      () => declareSize(buildEpub(), 'mimetype', LIMITS.unpackedBytes),
    ],
    [
      'too much text',
      'too-complex',
      () => declareSize(buildEpub(), 'OPS/uno.xhtml', LIMITS.textBytes + 1),
    ],
    [
      'too many tags',
      'too-complex',
      () => ({ pages: { 'a.xhtml': '<p>'.repeat(LIMITS.textTags) } }),
    ],
    [
      'a chapter nested too deep',
      'too-complex',
      () => ({ pages: { 'a.xhtml': '<div>'.repeat(50_000) } }),
    ],
    [
      'a package nested too deep',
      'too-complex',
      () => ({ editPackage: (text) => '<x>'.repeat(50_000) + text }),
    ],
  ])('%s is %s', async (_name, outcome, make) => {
    expect(await outcomeOf(make())).toBe(outcome);
  });

  test('declared entities stay as they are written', async () => {
    const page = Buffer.from('<!DOCTYPE p [<!ENTITY mas "texto">]><p>Hola &mas;.</p>');
    expect(textsOf(await readTestEpub({ pages: { 'a.xhtml': page } }))).toEqual([['Hola &mas;.']]);
  });
});

describe('the cover', () => {
  const unnamed = (text) => text.replace('properties="cover-image"', '');

  test.each([
    ['of EPUB 3', {}],
    [
      'of EPUB 2',
      {
        editPackage: (text) =>
          unnamed(text).replace('</metadata>', '<meta name="cover" content="art"/>$&'),
      },
    ],
    [
      'on an opening page',
      { editPackage: unnamed, pages: { 'a.xhtml': '<svg><image xlink:href="art.png"/></svg>' } },
    ],
  ])('%s is found', async (_name, options) => {
    expect(await readCover(await open({ cover: PNG, ...options }))).toEqual({
      mimeType: 'image/png',
      data: PNG,
    });
  });

  test('is left out unless its bytes are a bitmap', async () => {
    expect(await readCover(await open({ cover: '<svg><script/></svg>' }))).toBeNull();
  });
});

test.each([
  ['Spanish', true, PROSE],
  ['English', false, 'The miller lived with his daughter in a house by the river. '.repeat(4)],
  [
    'Portuguese',
    false,
    'O moleiro vivia com a sua filha numa casa de pedra que dava para o rio. '.repeat(4),
  ],
  ['too short to tell', true, 'Leyó Niebla ayer.'],
])('the language is judged by the text: %s', async (_name, isSpanish, text) => {
  expect(seemsSpanish(await readTestEpub({ pages: { 'a.xhtml': text } }))).toBe(isSpanish);
});
