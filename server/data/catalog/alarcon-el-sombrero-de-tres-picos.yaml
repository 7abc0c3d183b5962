file: books/alarcon-el-sombrero-de-tres-picos.html
url: https://raw.githubusercontent.com/GITenberg/El-sombrero-de-tres-picosescrita-ahora-tal-y-como-pas-_29506/da4281ef65493d3affdbcb06438baed5d17ac19a/29506-h/29506-h.htm
sha256: c10243b22e2cd2d64d5e9c2df7fa56fc4ef6879b46394c8009e02d6ee91040d9
author: Pedro Antonio de Alarcón
died: 1891
markup:
  encoding: iso-8859-1
  strip: span.pagenum, span.linenum, a.fnanchor, .footnotes
  hardWrapped: true
  headings: p.cap, p.cap2, h3:contains(XIII) + p
  corrections:
    (?<=que se dirigía|«Vuestra)\s*<span.*\s*.*</p>\s*<p>: ' '
works:
  - id: el-sombrero-de-tres-picos
    title: El sombrero de tres picos
    kind: novel
    published: 1874
    abridged: true
    description: >-
      An elderly magistrate has designs on the miller’s handsome wife. A farce of one Andalusian
      night, with borrowed clothes and two donkeys.
    layout: { from: I, to: FIN. }
