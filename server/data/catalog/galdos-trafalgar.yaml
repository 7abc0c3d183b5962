file: books/galdos-trafalgar.html
url: https://raw.githubusercontent.com/GITenberg/Trafalgar_16961/9016fc6acc4cb38eec421d6ea46dd718a18d9779/16961-h/16961-h.htm
sha256: d84b648b64864b86b5b92d35d4926509d1744493269dcf8a7144e5f37ad8ff7b
author: Benito Pérez Galdós
died: 1920
markup:
  encoding: iso-8859-1
  strip: a.fnanchor, .footnotes
  corrections:
    (?<=\p{Ll}|acute;)\s*</p>\s*<p>\s*(?=<i>): ' '
    </i>120: </i> 120
works:
  - id: trafalgar
    title: Trafalgar
    kind: novel
    published: 1873
    description: >-
      Gabriel, an orphan from Cádiz, follows his old master aboard the largest warship afloat in
      October 1805. The first of the Episodios nacionales.
    layout: { from: -I-, to: FIN DE TRAFALGAR }
