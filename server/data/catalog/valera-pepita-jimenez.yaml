file: books/valera-pepita-jimenez.html
url: https://raw.githubusercontent.com/GITenberg/Pepita-Jim-nez_17223/24e4c734869e79349c3caf20d3148be3f1764891/17223-h/17223-h.htm
sha256: fcbe73af98741cd982699c91e0dd87abb6a0e6400cc12cf36f21459768fdeaa2
author: Juan Valera
died: 1905
markup:
  encoding: iso-8859-1
  strip: h2:contains(-I)
  headings: p.derecha
  verse: p:has(br)
  corrections:
    \b-(?=replic): —
works:
  - id: pepita-jimenez
    title: Pepita Jiménez
    kind: novel
    published: 1874
    description: >-
      A seminarian, home for a last visit before his vows, writes to his uncle more and more about
      the young widow his father hopes to marry.
    layout:
      from: El señor deán de la catedral de...,…
      to: End of the Project Gutenberg EBook…
      chapters: ^(\d+ de |Paralipómenos|Epílogo)
