file: books/unamuno-tres-novelas-ejemplares.html
url: https://raw.githubusercontent.com/GITenberg/Tres-novelas-ejemplares-y-un-prologo_55916/03f468105e03b873c84967f68c22d662d9f31174/55916-h/55916-h.htm
sha256: ecfc33a2f0e31e53f61933a7b21835e2a3e10731223db1f99cfb817fe5a4162a
author: Miguel de Unamuno
died: 1936
markup:
  strip: span.pagenum, .transnote
works:
  - id: el-marques-de-lumbria
    title: El marqués de Lumbría
    kind: story
    published: 1920
    description: >-
      In a shuttered mansion, an old marquis with two daughters waits for a male heir. A suitor’s
      arrival sets the sisters against each other.
    layout: { from: EL MARQUÉS DE LUMBRÍA, to: NADA MENOS QUE TODO UN HOMBRE }

  - id: nada-menos-que-todo-un-hombre
    title: Nada menos que todo un hombre
    kind: story
    published: 1916
    description: >-
      The town beauty is married to a self-made millionaire who gives her everything, and she is
      tormented by the one thing that he will not say.
    layout: { from: NADA MENOS QUE TODO UN HOMBRE, to: FIN }
