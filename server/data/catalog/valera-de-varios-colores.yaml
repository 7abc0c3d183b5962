file: books/valera-de-varios-colores.html
url: https://raw.githubusercontent.com/GITenberg/De-varios-colores_30986/cdd17671afb4ca030dd55b1b1a54e3fea5aee808/30986-h/30986-h.htm
sha256: f30c23adcfeaeeb7a5e01a6f0b6fd1848666f200e2bce0810c2d310be0518a05
author: Juan Valera
died: 1905
markup:
  encoding: iso-8859-1
  headings: p.head
  corrections:
    EL PADRE GUTIÉRREZ A DON PEPITO: El padre Gutiérrez a don Pepito
    (?<=L PADRE )GUTIÉRREZ: Gutiérrez
    DE DOÑA JUANA A DOÑA MICAELA[^G]*: 'De doña Juana a doña Micaela, hermana del padre '
works:
  - id: el-doble-sacrificio
    title: El doble sacrificio
    kind: story
    published: 1898
    description: >-
      A priest writes to scold a former pupil for pursuing a married woman, and learns that things
      are not as they seem. An Andalusian comedy in letters.
    layout:
      from: { text: EL DOBLE SACRIFICIO, occurrence: 2 }
      to: LOS TELEFONEMAS DE MANOLITA

  - id: el-espejo-de-matsuyama
    title: El espejo de Matsuyama
    kind: story
    published: 1887
    description: >-
      A man brings his wife a marvel from the capital: the first mirror ever seen in their
      village. A gentle Japanese folk tale.
    layout:
      from: { text: EL ESPEJO DE MATSUYAMA, occurrence: 2 }
      to: EL PESCADORCITO URASHIMA

  - id: el-pescadorcito-urashima
    title: El pescadorcito Urashima
    kind: story
    published: 1887
    description: >-
      A young fisherman spares a turtle and is taken to the palace of the sea god. In time he
      wants to visit home. A Japanese folk tale.
    layout:
      from: { text: EL PESCADORCITO URASHIMA, occurrence: 2 }
      to: ESTRAGOS DE AMOR Y CELOS
