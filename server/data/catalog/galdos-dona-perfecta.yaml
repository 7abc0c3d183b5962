file: books/galdos-dona-perfecta.html
url: https://raw.githubusercontent.com/GITenberg/Do-a-Perfecta_15725/257ef83c17e9da796cab44ece8025dd80515ea13/15725-h/15725-h.htm
sha256: 8cba8bec5d3a8ee4b11f31b2feb27944832b1a287e1dbcd5fb51d8687d5146fa
author: Benito Pérez Galdós
died: 1920
markup:
  encoding: iso-8859-1
  strip: span.pagenum, span.linenum, sup
  hardWrapped: true
  headings: p:has(> b:contains(Cinco minutos)), h3 + p:contains(Donde se ve)
  corrections:
    '>(\d+)</span>\1\b': '>$1</span>'
    '<p>\[Nota 1: ([^\]]+)\]': <p class="footnote">$1
    (?<=\p{Ll})</p>\s*<a id="p\d+l0".*\s*<p>: ' '
    Villahorrenda!\.\.\. cinco: ¡Villahorrenda!... ¡Cinco
works:
  - id: dona-perfecta
    title: Doña Perfecta
    kind: novel
    published: 1876
    description: >-
      A young engineer comes to a cathedral town to marry his cousin. His modern opinions offend
      everyone, above all his pious, smiling aunt.
    layout: { from: I, to: NOTES }
