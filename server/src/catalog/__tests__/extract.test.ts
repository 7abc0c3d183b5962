import { describe, expect, it } from 'vitest';

import { divideIntoChapters } from '../classics/chapters';
import { extractChapters } from '../classics/extract';
import { layoutSchema, markupSchema } from '../classics/manifest';
import { readWorks } from '../works';

/** Each chapter as its title followed by its blocks' texts. */
function extract(body, { markup = {}, layout = {} } = {}) {
  const html = `<p>Preface</p><h2>EL CUENTO</h2>${body}<h2>FIN</h2><p>Licence</p>`;
  return extractChapters(
    Buffer.from(html),
    { file: 'cuento.html', markup: markupSchema.parse(markup) },
    { title: 'El cuento', layout: layoutSchema.parse({ from: 'EL CUENTO', to: 'FIN', ...layout }) },
  ).map(({ title, blocks }) => [title, ...blocks.map((block) => block.text)]);
}

describe('extractChapters', () => {
  it('takes only the work, without page numbers, and with real dashes and scene breaks', () => {
    const body = '<hr><p>--Sí<b class="n">7</b>--dijo.</p><p>. . .</p><hr><p>No -dijo-.</p><hr>';
    expect(extract(body, { markup: { strip: 'b.n' } })).toEqual([
      ['El cuento', 'El cuento', '—Sí—dijo.', '', 'No —dijo—.'],
    ]);
  });

  it('puts a dedication in chapter one, and titles chapters with the names that the prose uses', () => {
    const body =
      '<p>A Ana.</p><h3>-I-</h3><p>Vino Blas.</p><h3>II.<br>LA VUELTA DE BLAS</h3><p>Ya.</p>';
    expect(extract(body)).toEqual([
      ['Capítulo I', 'El cuento', 'A Ana.', 'I', 'Vino Blas.'],
      ['II. La vuelta de Blas', 'II', 'La vuelta de Blas', 'Ya.'],
    ]);
  });

  it("opens a part's first chapter with its heading, and skips what lies between volumes", () => {
    const body = `<h2>PRIMERA PARTE</h2><h3>I</h3><p>Uno.</p><h3>II</h3><p>Dos.</p>
      <p>Imprenta de Tello</p><h2>SEGUNDA PARTE</h2><h3>I</h3><p>Tres.</p>`;
    const layout = { parts: ' parte$', skip: [{ from: 'Imprenta…', to: 'SEGUNDA PARTE' }] };
    expect(extract(body, { layout })).toEqual([
      ['Primera parte · Capítulo I', 'Primera parte', 'I', 'Uno.'],
      ['Primera parte · Capítulo II', 'II', 'Dos.'],
      ['Segunda parte · Capítulo I', 'Segunda parte', 'I', 'Tres.'],
    ]);
  });

  it('restores a drop cap that is a picture', () => {
    const body = '<p><span> <img alt="Q"> </span>UÉ TRISTE día! Llovía.</p>';
    expect(extract(body, { markup: { initials: 'span' } })[0]).toContain(
      '¡Qué triste día! Llovía.',
    );
  });

  it('shortens a long ellipsis to three dots', () => {
    expect(extract('<p>Se aleja....</p>')[0]).toContain('Se aleja...');
  });

  it('makes a heading of a paragraph that is only a Roman numeral', () => {
    const blocks = ['II', 'Canta.'].map((text) => ({ kind: 'paragraph', text }));
    const [chapter] = divideIntoChapters(blocks, 'El cuento', {});
    expect(chapter.blocks).toContainEqual({ kind: 'heading', text: 'II' });
  });

  it('names the marker or correction that does not fit the file', () => {
    expect(() => extract('', { layout: { to: 'ÍNDICE' } })).toThrow('"ÍNDICE" is not in the file');
    expect(() => extract('', { markup: { corrections: { Sr: 'Señor' } } })).toThrow(
      '"Sr" changes nothing',
    );
  });
});

describe('the manifest', () => {
  it('loads the stories first, lists Marianela first, and repeats no id', async () => {
    const works = await readWorks();
    const firstClassic = works.findIndex(({ entry }) => entry.edition !== 'retelling');

    expect(firstClassic).toBeGreaterThanOrEqual(9);
    expect(works[firstClassic]).toMatchObject({ entry: { id: 'marianela' }, position: 0 });
    expect(new Set(works.map(({ entry }) => entry.id)).size).toBe(works.length);
  });
});
