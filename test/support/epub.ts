import { createCipheriv } from 'node:crypto';

import { zipSync } from 'fflate';

export const PROSE =
  'El molinero vivía con su hija en una casa junto al río. Por las mañanas bajaba al pueblo con ' +
  'los sacos de harina, y por las tardes se sentaba a mirar el agua. Era muy pobre, pero no lo sabía.';

/** A picture of one red dot. */
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** Bytes that do not compress, and are the same on every run. */
export const noise = (length) =>
  createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(length));

export const xhtml = (body, head = '<title/>') =>
  `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head>${head}</head><body>${body}</body></html>`;

const each = (list, write) => list.map(write).join('');

/** An encryption manifest, from each file's path to its algorithm. */
export const encryptionXml = (algorithms) =>
  `<encryption xmlns:enc="http://www.w3.org/2001/04/xmlenc#">${each(
    Object.entries(algorithms),
    ([path, algorithm]) => `<enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/>
      <enc:CipherData><enc:CipherReference URI="${path}"/></enc:CipherData></enc:EncryptedData>`,
  )}</encryption>`;

export const AES = 'http://www.w3.org/2001/04/xmlenc#aes128-cbc';

const navList = (entries = []) =>
  `<ol>${each(entries, ([title, href, inner]) => {
    const label = href ? `<a href="${href}">${title}</a>` : `<span>${title}</span>`;
    return `<li>${label}${navList(inner)}</li>`;
  })}</ol>`;

const navPoints = (entries = []) =>
  each(
    entries,
    ([title, href, inner]) => `<navPoint><navLabel><text>${title}</text></navLabel>
      <content src="${href}"/>${navPoints(inner)}</navPoint>`,
  );

/**
 * The files of an EPUB, by path. `pages` maps each href of the spine to its body, or to its whole
 * bytes. `nav` and `ncx` are lists of [title, href, inner entries]. `files` adds or replaces
 * files, and null leaves one out. `editPackage` rewrites the package document.
 */
export function epubFiles({
  title = 'El molinero',
  author = 'Anónimo',
  pages = { 'uno.xhtml': `<h1>El molino</h1><p>${PROSE}</p>` },
  nav,
  ncx,
  cover,
  head,
  files = {},
  editPackage = (text) => text,
} = {}) {
  const hrefs = Object.keys(pages);
  const opf = `<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
    <metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
      <dc:title>${title}</dc:title><dc:creator>${author}</dc:creator><dc:language>es</dc:language>
    </metadata>
    <manifest>
      ${each(hrefs.toSorted(), (href) => `<item id="${href}" href="${href}" media-type="application/xhtml+xml"/>`)}
      ${nav ? '<item id="nav" href="nav.xhtml" properties="nav"/>' : ''}
      ${ncx ? '<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>' : ''}
      ${cover ? '<item id="art" href="art.png" media-type="image/png" properties="cover-image"/>' : ''}
    </manifest>
    <spine>${each(hrefs, (href) => `<itemref idref="${href}"/>`)}</spine>
  </package>`;

  const all = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<container><rootfiles>
      <rootfile full-path="OPS/book.opf" media-type="application/oebps-package+xml"/>
    </rootfiles></container>`,
    'OPS/book.opf': editPackage(opf),
    'OPS/nav.xhtml': nav && xhtml(`<nav epub:type="toc">${navList(nav)}</nav>`),
    'OPS/toc.ncx': ncx && `<ncx><navMap>${navPoints(ncx)}</navMap></ncx>`,
    'OPS/art.png': cover,
  };
  for (const [href, page] of Object.entries(pages)) {
    all[`OPS/${href}`] = typeof page === 'string' ? xhtml(page, head) : page;
  }
  return Object.fromEntries(
    Object.entries({ ...all, ...files }).filter(([, data]) => data != null),
  );
}

export function zip(files) {
  const entries = Object.entries(files).map(([path, data]) => [path, Buffer.from(data)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1, mtime: '2020-01-01' }));
}

export const buildEpub = (options?) => zip(epubFiles(options));

export const buildProtectedEpub = () =>
  buildEpub({
    pages: { 'uno.xhtml': noise(2000) },
    files: { 'META-INF/encryption.xml': encryptionXml({ 'OPS/uno.xhtml': AES }) },
  });

export const buildPictureEpub = () =>
  buildEpub({
    title: 'Láminas',
    cover: PNG,
    pages: { 'uno.xhtml': '<img src="art.png" alt="Un punto"/>' },
  });

/** Uploads as a user of the test API, and resolves to the answer. */
export function uploadEpub(user, bytes = buildEpub(), { name = 'libro.epub', id = '' } = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return user.call('POST', id ? `/imports?id=${id}` : '/imports', form);
}
