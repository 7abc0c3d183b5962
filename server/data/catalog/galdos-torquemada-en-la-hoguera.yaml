file: books/galdos-torquemada-en-la-hoguera.html
url: https://raw.githubusercontent.com/GITenberg/Torquemada-en-la-hoguera_15206/a18fec8b64896b5906a51e9cdb93074bff79c0ab/15206-h/15206-h.htm
sha256: 6b6862526d72197f64b41995af04dd33c6817bcab47df9fc36529cd84fb72cfb
author: Benito Pérez Galdós
died: 1920
markup:
  encoding: iso-8859-1
  strip: div.note
works:
  - id: torquemada-en-la-hoguera
    title: Torquemada en la hoguera
    kind: novel
    published: 1889
    description: >-
      When his brilliant son falls ill, a merciless Madrid moneylender tries to strike a bargain
      with Heaven by doing good. A short, darkly comic novel.
    layout:
      from: { text: TORQUEMADA EN LA HOGUERA, occurrence: 2 }
      to: Madrid, Febrero de 1889.

  - id: la-mula-y-el-buey
    title: La mula y el buey
    kind: story
    published: 1876
    description: >-
      Little Celinina’s last wish was for the two clay animals missing from her Nativity scene. A
      Christmas story of grief and wonder.
    layout: { from: LA MULA Y EL BUEY, to: LA PLUMA EN EL VIENTO }

  - id: la-conjuracion-de-las-palabras
    title: La conjuración de las palabras
    kind: story
    published: 1868
    description: >-
      The words march out of the Dictionary to protest at how Spanish writers treat them, and at
      once begin to quarrel.
    layout: { from: LA CONJURACIÓN DE LAS PALABRAS, to: UN TRIBUNAL LITERARIO }

  - id: la-princesa-y-el-granuja
    title: La princesa y el granuja
    kind: story
    published: 1879
    description: >-
      Pacorrito, who sells matches and newspapers on the streets of Madrid, falls in love with a
      great lady: a doll in a shop window.
    layout: { from: LA PRINCESA Y EL GRANUJA, to: JUNIO }
