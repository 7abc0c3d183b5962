file: books/blasco-ibanez-la-condenada.html
url: https://raw.githubusercontent.com/GITenberg/La-condenada--cuentos-_27736/bbdd67b1b51bc66fad132071aaf6af39e43ce2db/27736-h/27736-h.htm
sha256: a4725d0a6c8be95536a49b2313c606ed052459296f8d05c5f7d3a15364c85f59
author: Vicente Blasco Ibáñez
died: 1928
markup:
  encoding: iso-8859-1
  strip: p.cap
works:
  - id: la-condenada
    title: La condenada
    kind: story
    published: 1900
    description: >-
      A man has spent fourteen months in the condemned cell when his wife comes from their village
      to learn his fate, and her own.
    layout: { from: { text: LA CONDENADA, occurrence: 2 }, to: Primavera triste }

  - id: primavera-triste
    title: Primavera triste
    kind: story
    published: 1900
    description: >-
      A foundling works from dawn to dark in an old man’s Valencian garden, growing flowers for
      other people’s spring.
    layout: { from: { text: Primavera triste, occurrence: 2 }, to: El parásito del tren }

  - id: el-parasito-del-tren
    title: El parásito del tren
    kind: story
    published: 1900
    description: >-
      A traveler alone in a night train is terrified when the door swings open. The intruder is a
      poor man with his own reason for riding without a ticket.
    layout: { from: { text: El parásito del tren, occurrence: 2 }, to: Golpe doble }

  - id: golpe-doble
    title: Golpe doble
    kind: story
    published: 1900
    description: >-
      A poor farmer finds a note under his door demanding money that he does not have. An old
      neighbor lends him a shotgun.
    layout: { from: { text: Golpe doble, occurrence: 2 }, to: En el mar }

  - id: en-el-mar
    title: En el mar
    kind: story
    published: 1900
    description: >-
      After a lean season, a fisherman sails far from shore in pursuit of a giant tuna, taking his
      young son along.
    layout: { from: { text: En el mar, occurrence: 2 }, to: ¡Hombre al agua! }

  - id: lobos-de-mar
    title: Lobos de mar
    kind: story
    published: 1900
    description: >-
      Captain Llovet, once a slave trader, sits out his old age by a Valencia beach, until a storm
      catches the fishing boats at sea.
    layout: { from: { text: Lobos de mar, occurrence: 2 }, to: Un funcionario }

  - id: la-barca-abandonada
    title: La barca abandonada
    kind: story
    published: 1900
    description: >-
      A nameless boat lies rotting on the sand. An old sailor recalls its last smuggling run, and
      how a whole village took on the coastguard.
    layout: { from: { text: La barca abandonada, occurrence: 2 }, to: El maniquí }

  - id: la-pared
    title: La pared
    kind: story
    published: 1900
    description: >-
      Two neighboring families have been killing each other for thirty years, and have raised a
      high wall between their yards. One day a fire breaks out.
    layout: { from: { text: La pared, occurrence: 2 }, to: FIN }
