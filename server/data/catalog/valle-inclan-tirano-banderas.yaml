file: books/valle-inclan-tirano-banderas.html
url: https://raw.githubusercontent.com/GITenberg/Tirano-Banderas-Novela-de-tierra-caliente_68154/0379fb13c61c56cbbac5781c1a64737b638b782b/68154-h/68154-h.htm
sha256: de170a7bae27d513d482ed1addc6067cc8c43baf0af1e9a820d2f92ac546386d
author: Ramón del Valle-Inclán
died: 1936
markup:
  strip: span.pagenum, .transnote, p.caption, h3:contains(PRÓLOGO), h3:contains(EPÍLOGO)
  headings: p.subh2, p.subh3
  corrections:
    LIBRO SÉPTIMO: Libro séptimo
    DE LOYOLA: DE Loyola
works:
  - id: tirano-banderas
    title: Tirano Banderas
    kind: novel
    published: 1926
    description: >-
      Revolution gathers against the dictator of an imaginary American republic. Told in short,
      grotesque scenes, with words from all over the Spanish-speaking world.
    layout:
      from: PRÓLOGO
      to: ACABÓSE DE IMPRIMIR ESTE…
      parts: ^\S+ parte$
      chapters: ^(Libro |Prólogo|Epílogo)
