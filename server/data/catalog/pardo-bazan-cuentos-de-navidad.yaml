file: books/pardo-bazan-cuentos-de-navidad.html
url: https://raw.githubusercontent.com/GITenberg/Cuentos-de-navidad-y-reyes-cuentos-de-la-patria-cuentos-antiguos_55812/0035ed7140864a21ca1bab124f7fd9fb29c389ba/55812-h/55812-h.htm
sha256: 0ec66bdae6b96f217cbb791104748662d94d9c85a14f2b971aac61a357d7fda5
author: Emilia Pardo Bazán
died: 1921
markup:
  strip: span.pagenum, a.fnanchor, .footnotes
works:
  - id: la-navidad-del-peludo
    title: La Navidad del Peludo
    kind: story
    published: 1902
    description: >-
      After fourteen years of blows and hunger, an old donkey is left tied outside a tavern on a
      freezing Christmas Eve.
    layout: { from: LA NAVIDAD DEL PELUDO, to: JESUSA }

  - id: jesusa
    title: Jesusa
    kind: story
    published: 1902
    description: >-
      A rich couple’s only child, born on Christmas Eve, has everything except health, and begins
      to wonder about the children who have nothing.
    layout: { from: JESUSA, to: NOCHEBUENA DE JUGADOR }

  - id: la-nochebuena-del-carpintero
    title: La Nochebuena del carpintero
    kind: story
    published: 1902
    description: >-
      An unemployed carpenter climbs the stairs on Christmas Eve, past his neighbors’ feasts, with
      nothing to bring his hungry family.
    layout: { from: LA NOCHEBUENA DEL CARPINTERO, to: EL CIEGO }

  - id: el-ciego
    title: El ciego
    kind: story
    published: 1902
    description: >-
      Riding home through a Galician gorge on a stormy Christmas Eve, a young gentleman is stopped
      by a blind man who asks to be guided.
    layout: { from: EL CIEGO, to: LOS MAGOS }

  - id: el-rompecabezas
    title: El rompecabezas
    kind: story
    published: 1902
    description: >-
      A widow with little to spare finds a Twelfth Night present for her clever son: a jigsaw map
      of Spain, just after the war of 1898.
    layout: { from: EL ROMPECABEZAS, to: EN SEMANA SANTA }
