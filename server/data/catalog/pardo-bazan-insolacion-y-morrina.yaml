file: books/pardo-bazan-insolacion-y-morrina.html
url: https://raw.githubusercontent.com/GITenberg/Insolacion-y-Morrina-Dos-historias-amorosas_52597/7d80e38c5481678ea1ec2b60959e45f1da3cc218/52597-h/52597-h.htm
sha256: c917932adfd69a3945084c743a168efa1f14c7cd48d0e5c0fec5f85ac3d35280
author: Emilia Pardo Bazán
died: 1921
markup:
  strip: span.pagenum
  initials: span.letra
  corrections:
    '>EPILOGO': '>EPÍLOGO'
works:
  - id: insolacion
    title: Insolación
    kind: novel
    published: 1889
    description: >-
      A respectable widow wakes with a headache and a bad conscience after a day at the San Isidro
      fair with a charming Andalusian. She blames the sun.
    layout: { from: INSOLACIÓN, to: FIN }

  - id: morrina
    title: Morriña
    kind: novel
    published: 1889
    description: >-
      A homesick Galician girl goes into service in Madrid with a doting widow and her student son.
    layout:
      from: { text: MORRIÑA, occurrence: 2 }
      to: FIN
      chapters: ^([IVXL]+|Epílogo)$
