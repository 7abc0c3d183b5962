file: books/laval-cuentos-populares-en-chile.html
url: https://raw.githubusercontent.com/GITenberg/Cuentos-populares-en-Chile_63424/68fe7338e15366c199078a92873612f739fd1b80/63424-h/63424-h.htm
sha256: 958f3ff4899fbd31edc677f9bfd2b9994868d6f0c722d53a242eb2fb22eaf8c1
author: Ramón A. Laval
died: 1929
markup:
  strip: span.pagenum, a.fnanchor, .footnotes, div.blockquot
works:
  - id: el-pescadito-encantado
    title: El pescadito encantado
    kind: story
    published: 1923
    description: >-
      An old fisherman must bring the king fresh fish every day or lose his head. A little fish
      offers help, at a price. A Chilean folk tale.
    layout: { from: 2. EL PESCADITO ENCANTADO (Referido…, to: 3. DELGADINA Y EL CULEBRÓN… }

  - id: la-tenquita
    title: La tenquita
    kind: story
    published: 1923
    description: >-
      A little bird with a frozen foot asks the snow why it is so cruel, and is sent on to the
      sun, the cloud and the wind. A Chilean chain tale, full of repetition.
    layout:
      from: 4. LA TENQUITA. (Recitado en 1905…
      to: 5. EL GALLITO (Cuento de pega)…

  - id: el-rey-tiene-cachito
    title: El rey tiene cachito
    kind: story
    published: 1923
    description: >-
      The king has grown a little horn, and his barber, sworn to silence, is bursting with the
      secret. A Chilean folk tale.
    layout:
      from: 7. EL REY TIENE CACHITO (Contado…
      to: 8. EL CUERPO SIN ALMA. (Referido en…

  - id: los-tres-consejos
    title: Los tres consejos
    kind: story
    published: 1923
    description: >-
      A poor man leaves home to seek his fortune, and spends all that he has on three pieces of
      advice. A Chilean folk tale.
    layout:
      from: 12. LOS TRES CONSEJOS. (Contado por…
      to: 13. EL LORO ADIVINO. (Referido por…

  - id: salir-con-su-domingo-siete
    title: Salir con su domingo siete
    kind: story
    published: 1923
    description: >-
      A good-natured hunchback adds a line to the witches’ song and is well rewarded, so a friend
      tries the same. The folk tale behind a common saying.
    layout: { from: 25. SALIR CON SU DOMINGO SIETE, to: 26. LA LORITA ENCANTADA (Se lo… }

  - id: el-diablo-y-el-campesino
    title: El diablo y el campesino
    kind: story
    published: 1923
    description: >-
      The Devil and a farmer agree to share three harvests: one takes what grows above ground, the
      other what grows below. A very short Chilean folk tale.
    layout:
      from: 27. EL DIABLO Y EL CAMPESINO.
      to: 28. EL LIÓN Y EL HOMBRE{*} (Narrado…
