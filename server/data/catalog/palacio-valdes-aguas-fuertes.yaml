file: books/palacio-valdes-aguas-fuertes.html
url: https://raw.githubusercontent.com/GITenberg/Aguas-fuertes_32235/95f4abaed54f44ebaa92127c96c0a690125086ff/32235-h/32235-h.htm
sha256: 510464b360ceb887c5d2985d29c6987d14e97dc124b80f9e0e7c6e66a7b5d9fc
author: Armando Palacio Valdés
died: 1938
markup:
  encoding: iso-8859-1
  strip: a.fnanchor, .footnote, h4
works:
  - id: el-pajaro-en-la-nieve
    title: El pájaro en la nieve
    kind: story
    published: 1884
    description: >-
      A blind musician, left alone and penniless in a Madrid winter, waits for the brother who
      went to America years ago.
    layout: { from: EL PÁJARO EN LA NIEVE, to: LA ACADEMIA }

  - id: la-confesion-de-un-crimen
    title: La confesión de un crimen
    kind: story
    published: 1884
    description: >-
      On a Madrid promenade, the narrator overhears a group of girls, one of whom has something
      terrible on her conscience.
    layout: { from: LA CONFESIÓN DE UN CRIMEN, to: LA BIBLIOTECA NACIONAL }

  - id: el-sueno-de-un-reo-de-muerte
    title: El sueño de un reo de muerte
    kind: story
    published: 1884
    description: >-
      On the eve of a public execution in Madrid, the narrator dreams that he is the condemned
      man, and that the worst of it is the crowd.
    layout: { from: EL SUEÑO DE UN REO DE MUERTE, to: LA ABEJA }

  - id: los-puritanos
    title: Los puritanos
    kind: story
    published: 1884
    description: >-
      A doll falls from a balcony onto a gentleman visiting Madrid. Years later he recalls its
      young owner, and her innocent infatuation with him.
    layout: { from: LOS PURITANOS, to: '***END OF THE PROJECT GUTENBERG…' }
