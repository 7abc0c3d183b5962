file: books/becquer-obras-escogidas.html
url: https://raw.githubusercontent.com/GITenberg/Obras-escogidas_53552/6c17ec14bd3950295488617ace439b97e720253e/53552-h/53552-h.htm
sha256: 14762be212d2c40e3b84e45737738f9e0db6a85bf64f5d22994ebd9a47f04635
author: Gustavo Adolfo Bécquer
died: 1870
markup:
  strip: span.pagenum, a.fnanchor, .footnotes, .transnote, p.caption
  headings: p.coro, p.coro2
  corrections:
    (?<=monótono\s+)v: y
works:
  - id: maese-perez-el-organista
    title: Maese Pérez el organista
    kind: story
    published: 1861
    description: >-
      Every Christmas Eve, all Seville crowds into a small convent church to hear a blind old
      organist. This year he is gravely ill.
    layout: { from: MAESE PÉREZ EL ORGANISTA, to: LOS OJOS VERDES }

  - id: los-ojos-verdes
    title: Los ojos verdes
    kind: story
    published: 1861
    description: >-
      A young nobleman follows a wounded stag to a forbidden spring, and cannot forget the green
      eyes that he glimpses in the water.
    layout: { from: LOS OJOS VERDES, to: EL RAYO DE LUNA }

  - id: el-rayo-de-luna
    title: El rayo de luna
    kind: story
    published: 1862
    description: >-
      One night in Soria, the dreamer Manrique sees something white flit among the ruins, and sets
      out to find the woman he is sure he was born to love.
    layout: { from: EL RAYO DE LUNA, to: TRES FECHAS }

  - id: tres-fechas
    title: Tres fechas
    kind: story
    published: 1862
    description: >-
      A curtain that stirs, a hand at a window, a ceremony in a church: from three visits to
      Toledo, a wandering artist imagines a love story.
    layout: { from: TRES FECHAS, to: LA CORZA BLANCA }

  - id: la-corza-blanca
    title: La corza blanca
    kind: story
    published: 1863
    description: >-
      A shepherd swears that he has heard deer laugh and talk. The huntsman Garcés vows to catch
      their white leader for his master’s daughter.
    layout: { from: LA CORZA BLANCA, to: LA ROSA DE PASIÓN }

  - id: la-rosa-de-pasion
    title: La rosa de pasión
    kind: story
    published: 1864
    description: >-
      In old Toledo, a Jewish girl in love with a Christian follows her father across the river on
      Good Friday. The legend repeats antisemitic myths of its time.
    layout: { from: LA ROSA DE PASIÓN, to: LA PROMESA }

  - id: la-promesa
    title: La promesa
    kind: story
    published: 1863
    description: >-
      Margarita’s lover rides off to the conquest of Seville, leaving her a ring and a promise. He
      has not told her who he really is.
    layout:
      from: LA PROMESA
      to: EL MONTE DE LAS ÁNIMAS
      opening: I

  - id: el-monte-de-las-animas
    title: El monte de las ánimas
    kind: story
    published: 1861
    description: >-
      On the night of the dead, proud Beatriz lets her cousin know that she has lost a blue sash
      on the haunted hill. Spain’s best-loved ghost story.
    layout: { from: EL MONTE DE LAS ÁNIMAS, to: EL GNOMO }

  - id: el-gnomo
    title: El gnomo
    kind: story
    published: 1863
    description: >-
      An old man tells the village girls about the gnomes who hoard treasure under the Moncayo.
      That night, two orphan sisters steal out to the spring.
    layout: { from: EL GNOMO, to: EL MISERERE }

  - id: el-miserere
    title: El Miserere
    kind: story
    published: 1862
    description: >-
      A musician seeking the perfect psalm of repentance hears of a ruined monastery where, once a
      year, the dead monks still sing.
    layout: { from: EL MISERERE, to: LAS HOJAS SECAS }

  - id: la-venta-de-los-gatos
    title: La venta de los gatos
    kind: story
    published: 1862
    description: >-
      At a cheerful inn outside Seville, the narrator sketches a girl and gives the drawing to the
      young man who loves her. Ten years later he returns.
    layout:
      from: LA VENTA DE LOS GATOS
      to: DESDE MI CELDA
      opening: I
