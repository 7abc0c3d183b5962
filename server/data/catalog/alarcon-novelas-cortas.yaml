file: books/alarcon-novelas-cortas.html
url: https://raw.githubusercontent.com/GITenberg/Novelas-Cortas_15532/0fd72ff43206ec6226d4b67d5091479910704c5c/15532-h/15532-h.htm
sha256: d9341d77149f6e7c11b76f912ae3438d2404615abfb94a96488427ff7a0934f5
author: Pedro Antonio de Alarcón
died: 1891
markup:
  encoding: iso-8859-1
  strip: span.side, span.rig, sup.up, .footnote
  hardWrapped: true
  headings: p.mid
  corrections:
    (?<=</sup></a>)[\]4]: ''
    \\(?=contestó): ' '
works:
  - id: la-buenaventura
    title: La buenaventura
    kind: story
    published: 1853
    abridged: true
    description: >-
      A Romani horse dealer comes to claim the reward for finding Parrón, a bandit who kills all
      who see his face. He says that he has told the bandit’s fortune.
    layout: { from: LA BUENAVENTURA, to: LA CORNETA DE LLAVES }

  - id: la-corneta-de-llaves
    title: La corneta de llaves
    kind: story
    published: 1854
    abridged: true
    description: >-
      Old Don Basilio refuses to play the bugle at a party, and finally explains how he came to
      learn it during the Carlist war.
    layout: { from: LA CORNETA DE LLAVES, to: LAS DOS GLORIAS }

  - id: el-afrancesado
    title: El afrancesado
    kind: story
    published: 1856
    abridged: true
    description: >-
      Galicia, 1808: the town apothecary is giving a supper for Napoleon’s officers, and his
      furious neighbors gather at the door.
    layout: { from: EL AFRANCESADO, to: ¡VIVA EL PAPA! }

  - id: el-extranjero
    title: El extranjero
    kind: story
    published: 1854
    abridged: true
    description: >-
      An old miner recalls how two Spanish soldiers treated a sick Polish prisoner in the war
      against Napoleon, and what came of it.
    layout: { from: EL EXTRANJERO, to: EL LIBRO TALONARIO }

  - id: el-libro-talonario
    title: El libro talonario
    kind: story
    published: 1877
    abridged: true
    description: >-
      A gardener of Rota knows each of his forty pumpkins by name. When they are stolen, he goes
      to the market in Cádiz to prove that they are his.
    layout: { from: EL LIBRO TALONARIO, to: MOROS Y CRISTIANOS (CUENTO) }
