file: books/baroja-el-arbol-de-la-ciencia.html
url: https://raw.githubusercontent.com/GITenberg/El-arbol-de-la-ciencia-novela_60464/da43a6ed657916e33c6d19f20421d821448ddd7f/60464-h/60464-h.htm
sha256: 78e503db9a029c67cf65693ad68a46d67d50dcc4688f7e53634dea8f1a240859
author: Pío Baroja
died: 1956
markup:
  encoding: iso-8859-1
  strip: span.pagenum
  corrections:
    ALCOLEA DEL CAMPO: Alcolea del Campo
works:
  - id: el-arbol-de-la-ciencia
    title: El árbol de la ciencia
    kind: novel
    published: 1911
    description: >-
      Andrés Hurtado studies medicine in Madrid and practices it in town and country, looking for
      a reason to live in the Spain of 1898.
    layout:
      from: PRIMERA PARTE La vida de un…
      to: FIN
      parts: ^\S+ parte$
