file: books/galdos-misericordia.html
url: https://raw.githubusercontent.com/GITenberg/Misericordia_21831/aa426d023d04dce24acd8232e1b0350a6a9bc0f1/21831-h/21831-h.htm
sha256: f7b75589c2922a438e29fed3e2042ab614c45d53690be4d239c1df94c7731e46
author: Benito Pérez Galdós
died: 1920
markup:
  encoding: iso-8859-1
works:
  - id: misericordia
    title: Misericordia
    kind: novel
    published: 1897
    description: >-
      Benina, an old servant, secretly begs at a church door to feed her ruined mistress, and
      invents a generous priest to explain the money.
    layout:
      from: I
      to: FIN DE LA NOVELA
      chapters: ^([IVXL]+|Final)$
