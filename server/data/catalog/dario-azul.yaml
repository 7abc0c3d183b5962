file: books/dario-azul.html
url: https://raw.githubusercontent.com/GITenberg/Azul-Obras-Completas-Vol-IV_52894/cfefa927c27518c569c74d2e0d41a9bf3f8467d3/52894-h/52894-h.htm
sha256: a43e3aad0e3107410ce7840ed29c6b258f999c65c80231d29c4fd14d307b05c1
author: Rubén Darío
died: 1916
markup:
  strip: span.pagenum, span.caption, div.ptlft
  initials: span.lettre
  corrections:
    (?<=<small>N</small>)\s+n\b: ''
works:
  - id: el-rey-burgues
    title: El rey burgués
    kind: story
    published: 1887
    description: >-
      A hungry poet is brought before a king who collects art as he collects everything else. A
      bitter tale that calls itself a merry one.
    layout: { from: EL REY BURGUÉS (CANTO ALEGRE), to: EL SÁTIRO SORDO (CUENTO GRIEGO) }

  - id: el-satiro-sordo
    title: El sátiro sordo
    kind: story
    published: 1888
    description: >-
      Orpheus asks leave to live in the forest of a deaf satyr, who must rely on his two advisers:
      a lark and a donkey.
    layout: { from: EL SÁTIRO SORDO (CUENTO GRIEGO), to: LA NINFA (CUENTO PARISIENSE) }

  - id: la-ninfa
    title: La ninfa
    kind: story
    published: 1887
    description: >-
      Over liqueurs in an actress’s château near Paris, the talk turns to satyrs and centaurs, and
      a poet wishes that he could see a nymph.
    layout: { from: LA NINFA (CUENTO PARISIENSE), to: EL FARDO }

  - id: el-fardo
    title: El fardo
    kind: story
    published: 1887
    description: >-
      At dusk on the quay, an old boatman tells the story of the son who worked beside him
      unloading ships.
    layout: { from: EL FARDO, to: EL VELO DE LA REINA MAB }

  - id: el-velo-de-la-reina-mab
    title: El velo de la reina Mab
    kind: story
    published: 1887
    description: >-
      The fairy queen slips into a garret where a sculptor, a painter, a musician and a poet are
      losing hope.
    layout: { from: EL VELO DE LA REINA MAB, to: LA CANCIÓN DEL ORO }

  - id: el-rubi
    title: El rubí
    kind: story
    published: 1888
    description: >-
      A Paris chemist has made an artificial ruby. The outraged gnomes gather underground, and the
      oldest tells how real rubies came to be.
    layout: { from: EL RUBÍ, to: EL PALACIO DEL SOL }

  - id: el-palacio-del-sol
    title: El palacio del sol
    kind: story
    published: 1887
    description: >-
      Fifteen-year-old Berta is fading away and the doctors’ remedies do nothing. A fairy in the
      garden knows a better cure.
    layout: { from: EL PALACIO DEL SOL, to: EL PÁJARO AZUL }

  - id: el-pajaro-azul
    title: El pájaro azul
    kind: story
    published: 1886
    description: >-
      Garcín, the saddest poet in a bohemian Paris café, tells his friends that he has a blue bird
      caged in his head.
    layout: { from: EL PÁJARO AZUL, to: PALOMAS BLANCAS Y GARZAS MORENAS }

  - id: palomas-blancas-y-garzas-morenas
    title: Palomas blancas y garzas morenas
    kind: story
    published: 1888
    description: >-
      A poet remembers his first two loves: a fair cousin among the doves, and a dark-haired girl
      beside a Nicaraguan lake.
    layout: { from: PALOMAS BLANCAS Y GARZAS MORENAS, to: I EN BUSCA DE CUADROS }

  - id: la-muerte-de-la-emperatriz-de-la-china
    title: La muerte de la emperatriz de la China
    kind: story
    published: 1890
    description: >-
      A sculptor and his young wife are perfectly happy until a friend sends him a porcelain bust
      from Hong Kong.
    layout:
      from: LA MUERTE DE LA EMPERATRIZ DE LA CHINA
      to: A UNA ESTRELLA (ROMANZA EN PROSA)
