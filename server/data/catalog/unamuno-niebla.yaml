file: books/unamuno-niebla.html
url: https://raw.githubusercontent.com/GITenberg/Niebla-Nivola_49836/b669cb60d852db11157f35fa3d7a81a55e44d4da/49836-h/49836-h.htm
sha256: 763b48136fb76da497ced22aaebf042ee86dbe4d22f07e489536301b5e2ff0bb
author: Miguel de Unamuno
died: 1936
markup:
  strip: span.pagenum, a.fnanchor, .footnotes, .transnote, p.falseh1
  corrections:
    '>POR MODO DE': '>ORACIÓN FÚNEBRE POR MODO DE'
works:
  - id: niebla
    title: Niebla
    kind: novel
    published: 1914
    description: >-
      Rich, idle Augusto follows a pair of eyes down the street and decides that he is in love. A
      playful novel about whether any of us really exists.
    layout:
      from: PRÓLOGO
      to: ÍNDICE
      chapters: ^([IVXL]+$|Prólogo|Post|Oración)
      prefaces: 2
