file: books/clarin-el-senor.html
url: https://raw.githubusercontent.com/GITenberg/El-Senor-y-los-demas-son-Cuentos_62361/708841f16a425d25d3d9e9f1b3a1bbf475361ab3/62361-h/62361-h.htm
sha256: da7b8339fba6c54227ed92261d3de1e7d39cc3581f58d3f9fe058490c65a3871
author: Leopoldo Alas «Clarín»
died: 1901
markup:
  encoding: iso-8859-1
  strip: span.pagenum, a.fnanchor, .footnotes, .tnote, p.half-title
works:
  - id: el-senor
    title: El Señor
    kind: story
    published: 1893
    description: >-
      A devout boy grows up to be a priest, and finds himself silently in love with a young woman
      he only ever sees in passing.
    layout: { from: EL SEÑOR, to: '¡ADIÓS, CORDERA!' }

  - id: adios-cordera
    title: ¡Adiós, Cordera!
    kind: story
    published: 1892
    description: >-
      Twins Rosa and Pinín spend their days in an Asturian meadow with the family’s old cow, while
      the railway and the telegraph bring the world closer.
    layout: { from: '¡ADIÓS, CORDERA!', to: CAMBIO DE LUZ }

  - id: cambio-de-luz
    title: Cambio de luz
    kind: story
    published: 1893
    description: >-
      An art critic with a happy home hides two worries: he doubts that God exists, and the light
      around him seems to be growing dim.
    layout: { from: CAMBIO DE LUZ, to: EL CENTAURO }

  - id: un-viejo-verde
    title: Un viejo verde
    kind: story
    published: 1893
    description: >-
      At a Beethoven concert, a proud beauty notices the older man who has long admired her in
      silence, and cannot resist a joke.
    layout: { from: UN VIEJO VERDE, to: CUENTO FUTURO }

  - id: un-jornalero
    title: Un jornalero
    kind: story
    published: 1893
    description: >-
      Leaving the library late at night, a poor scholar runs into a workers’ uprising, and must
      explain to the crowd that he too works for his bread.
    layout: { from: UN JORNALERO, to: BENEDICTINO }

  - id: benedictino
    title: Benedictino
    kind: story
    published: 1893
    description: >-
      Two lifelong friends are known in town as Cain and Abel. Abel is saving a bottle of liqueur
      for the day one of his three daughters marries.
    layout: { from: BENEDICTINO, to: LA RONCA }

  - id: la-ronca
    title: La Ronca
    kind: story
    published: 1893
    description: >-
      A modest actress with a husky voice goes unnoticed by everyone, until the critic she most
      reveres gives her a word of praise.
    layout: { from: LA RONCA, to: LA ROSA DE ORO }
