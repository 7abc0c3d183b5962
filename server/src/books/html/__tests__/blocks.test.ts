import { describe, expect, test } from 'vitest';

import { readBlocks } from '../blocks';
import { MAX_NESTING, NestingError } from '../markup';

const read = (html) =>
  readBlocks(html).map(({ kind, text }) => (kind === 'paragraph' ? text : `${kind}: ${text}`));

const reads = (cases) =>
  test.each(cases)('%s', (_name, html, ...blocks) => expect(read(html)).toEqual(blocks));

describe('text', () => {
  reads([
    [
      'spaces at the edge of markup',
      '<p><span>L</span>eyó <i>Niebla </i>ayer.</p>',
      'Leyó Niebla ayer.',
    ],
    ['soft hyphens', '<p>ven&#173;ta&shy;\nna</p>', 'ventana'],
    ['entities and CDATA', '<p>&iquest;A&ntilde;o&nbsp;<![CDATA[1 < 2]]>?</p>', '¿Año 1 < 2?'],
    [
      'ligatures, loose accents and controls',
      '<p>\ufb01n del an\u0303o\0\u200b</p>',
      'fin del año',
    ],
    ['empty tags', '<title/><script src="a.js"/><p><a id="x"/>Hola.</p>', 'Hola.'],
    [
      'what is never shown',
      '<title>T</title><style>p{}</style><script>a()</script><p>Sí.</p>',
      'Sí.',
    ],
    ['namespace prefixes', '<h:h2>Uno</h:h2><h:p>Dos.</h:p>', 'heading: Uno', 'Dos.'],
    ['unclosed tags', '<P>Sol & <b>sombra.<p>Luna.</i>', 'Sol & sombra.', 'Luna.'],
  ]);
});

describe('drop caps', () => {
  reads([
    ['a picture', '<p><img alt="L"/> eyó.</p>', 'Leyó.'],
    ['a picture before its paragraph', '<div><img alt="¿Q"/></div><p>uién?</p>', '¿Quién?'],
    ['a picture and its letter', '<img alt="E"/><p>Era tarde.</p>', 'Era tarde.'],
    ['a word of one letter', '<p><img alt="A"/> las dos.</p>', 'A las dos.'],
    ['a block of its own', '<div class="dropcap">M</div>\n<p>ucho.</p>', 'Mucho.'],
  ]);
});

describe('paragraphs', () => {
  const long = 'Bajaba todas las mañanas al pueblo con los sacos de harina al hombro';
  reads([
    ['divs', '<div>Uno.<div>Dos.</div>Tres.</div>', 'Uno.', 'Dos.', 'Tres.'],
    ['empty lines', 'Uno<br/> <br/>Dos', 'Uno', 'Dos'],
    ['a line each', '—Hola.<br/>—Adiós.<br/>Se fue.', '—Hola.', '—Adiós.', 'Se fue.'],
    ['wrapped lines', `<p>${long}<br/>y volvía.</p>`, `${long} y volvía.`],
    ['lists', '<ul><li>pan</li><li>vino</li></ul>', 'pan', 'vino'],
    [
      'tables',
      '<table><tr><th>Pan</th><td>dos</td></tr><tr><td>Sal<td>una</table>',
      'Pan · dos',
      'Sal · una',
    ],
    ['scene breaks', '<p>A.</p><hr/><p>B.</p><p>* * *</p>', 'A.', 'break: ', 'B.', 'break: '],
    ['a heading in two lines', '<h1>Capítulo I<br/><br/>El río</h1>', 'heading: Capítulo I El río'],
  ]);
});

describe('verse', () => {
  reads([
    [
      'line breaks',
      '<p>El río baja<br></br>hacia el mar.</p>',
      'verse: El río baja\nhacia el mar.',
    ],
    [
      'a span a line',
      '<div class="stanza"><span class="i0">Sol.</span><span class="i2">Mar.</span></div>',
      'verse: Sol.\nMar.',
    ],
    [
      'a block a line',
      '<div class="poema"><div><p>a</p><p>b</p></div><div><p>c</p><p>d</p></div></div>',
      'verse: a\nb',
      'verse: c\nd',
    ],
    [
      'an empty paragraph between stanzas',
      '<div class="poem"><p>a</p><p>b</p><p>&nbsp;</p><p>c</p></div>',
      'verse: a\nb',
      'verse: c',
    ],
    [
      'preformatted text',
      '<pre>uno,\ndos\n\ntres,\ncuatro</pre>',
      'verse: uno,\ndos',
      'verse: tres,\ncuatro',
    ],
  ]);
});

describe('marks', () => {
  reads([
    ['line numbers', '<p>el mar<span class="lnum">10</span></p>', 'el mar'],
    [
      'a page number in a word',
      '<p>ven<span epub:type="pagebreak">[p. 12]</span>tana</p>',
      'ventana',
    ],
    [
      'the numbers of blank pages',
      '<p>Fin.<span class="pagenum">[Pg 26]<br/><a id="p27"></a>[Pg 27]</span></p>',
      'Fin.',
    ],
    [
      'text in a page break',
      '<p class="pagebreak">II</p><div class="pagebreak">Fin.</div>',
      'II',
      'Fin.',
    ],
    [
      'a declared reference',
      '<p>Sol <a epub:type="noteref" href="#n">1</a>y mar.</p>',
      'Sol y mar.',
    ],
    [
      'plain references',
      '<p>Sol<sup><a href="#a">1</a></sup> y mar<a href="#b">[2]</a>.<sup>3</sup></p>',
      'Sol y mar.',
    ],
    [
      'powers and ordinals',
      '<p>El 1<sup>er</sup> m<sup>2</sup> de D.<sup>a</sup> Ana</p>',
      'El 1er m2 de D.a Ana',
    ],
    [
      'a link that is part of the sentence',
      '<p>Ver la página <a href="#p">12</a>.</p>',
      'Ver la página 12.',
    ],
    [
      'a note inside its sentence',
      '<p>Sol<aside epub:type="footnote"><p>Astro.</p></aside> y mar.</p>',
      'Sol y mar.',
      'note: Astro.',
    ],
    [
      'an inline note',
      '<p>Sol<span class="footnote">Astro. <a href="#r">↩</a></span> y mar.</p>',
      'Sol y mar.',
      'note: Astro.',
    ],
  ]);
});

test('an id belongs to the block that holds or follows it', () => {
  const blocks = readBlocks(
    '<p>A.</p><div id="a"><p><a name="b"></a></p><p>B<i id="c">.</i></p></div>',
  );
  expect(blocks.map((block) => block.anchors)).toEqual([[], ['a', 'b', 'c']]);
});

test('nesting stops at its limit', () => {
  expect(read(`${'<div>'.repeat(MAX_NESTING)}Hondo.`)).toEqual(['Hondo.']);
  expect(() => read('<div>'.repeat(MAX_NESTING + 1))).toThrow(NestingError);
});
