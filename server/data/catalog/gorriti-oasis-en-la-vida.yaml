file: books/gorriti-oasis-en-la-vida.html
url: https://raw.githubusercontent.com/GITenberg/Oasis-en-la-vida_62564/809f86c9b5839c5eea9dd6f656f65a6dce3aa3d3/62564-h/62564-h.htm
sha256: b198553d85f0c6a90414cd46a8fdcafbe2cb4483938087c1bf316b99216e965a
author: Juana Manuela Gorriti
died: 1892
markup:
  encoding: iso-8859-1
  strip: span.pagenum
  corrections:
    3<i>S</i>4: '384'
works:
  - id: oasis-en-la-vida
    title: Oasis en la vida
    kind: novel
    published: 1888
    description: >-
      A hard-up young writer in Buenos Aires takes a room in a house full of women, and hears a
      piano through the wall. In the spelling of 1888.
    layout: { from: I, to: End of Project Gutenberg's Oasis en… }
