file: books/lugones-las-fuerzas-extranas.html
url: https://raw.githubusercontent.com/GITenberg/Las-Fuerzas-Extranas_65689/e55e4ca403831791a8bdaeb4eae63f0cea50d380/65689-h/65689-h.htm
sha256: 41c2ef7fee81432136dbd6cb638b85b71800968de3ddf27f5d3e30f5dd507536
author: Leopoldo Lugones
died: 1938
markup:
  strip: span.pagenum, a.fnanchor, .footnotes, .tnote, p.half-title
  corrections:
    EVOCACIÓN DE UN DESENCARNADO DE\s+GOMORRA: Evocación de un desencarnado de Gomorra
works:
  - id: la-lluvia-de-fuego
    title: La lluvia de fuego
    kind: story
    published: 1906
    description: >-
      A wealthy recluse is enjoying a fine morning on his terrace when sparks of burning copper
      start to fall from a clear sky.
    layout: { from: LA LLUVIA DE FUEGO, to: UN FENÓMENO INEXPLICABLE }

  - id: un-fenomeno-inexplicable
    title: Un fenómeno inexplicable
    kind: story
    published: 1906
    description: >-
      A traveler in rural Argentina lodges with a solitary Englishman, who learned something from
      the yogis of India that he cannot now undo.
    layout: { from: UN FENÓMENO INEXPLICABLE, to: EL MILAGRO DE SAN WILFRIDO }

  - id: el-escuerzo
    title: El escuerzo
    kind: story
    published: 1906
    description: >-
      A boy kills a horned toad, and the old servant insists on burning it at once. She tells him
      what happened to someone who laughed at that custom.
    layout: { from: EL ESCUERZO, to: LA METAMÚSICA }

  - id: los-caballos-de-abdera
    title: Los caballos de Abdera
    kind: story
    published: 1906
    description: >-
      A Thracian city is so proud of its horses that it treats them almost as people. The horses
      begin to want more.
    layout: { from: LOS CABALLOS DE ABDERA, to: VIOLA ACHERONTIA }

  - id: yzur
    title: Yzur
    kind: story
    published: 1906
    description: >-
      Convinced that apes once spoke and chose to stop, a man buys a circus chimpanzee and sets
      out to make him talk.
    layout: { from: YZUR, to: LA ESTATUA DE SAL }

  - id: la-estatua-de-sal
    title: La estatua de sal
    kind: story
    published: 1906
    description: >-
      A pilgrim tells an old hermit that Lot’s wife is still alive inside her pillar of salt, and
      that it would be a mercy to free her.
    layout: { from: LA ESTATUA DE SAL, to: EL PSYCHON }
