file: books/quiroga-cuentos-de-amor.txt
url: https://raw.githubusercontent.com/GITenberg/Cuentos-de-Amor-de-Locura-y-de-Muerte_13507/50c370e17fd68100aeb11997169f05d925e8628c/13507-8.txt
sha256: 0b363864135effd35454dcc88ac2446a2f9f19f7498e7180c84bff919ec37f49
author: Horacio Quiroga
died: 1937
markup:
  encoding: iso-8859-1
works:
  - id: una-estacion-de-amor
    title: Una estación de amor
    kind: story
    published: 1917
    description: >-
      Young Nébel falls for Lidia at a carnival parade, but his father and her mother have views
      of their own. A first love told in four seasons.
    layout:
      from: UNA ESTACION DE AMOR
      to: LOS OJOS SOMBRIOS
      chapters: ^(Primavera|Verano|Otoño|Invierno)$

  - id: los-ojos-sombrios
    title: Los ojos sombríos
    kind: story
    published: 1917
    description: >-
      At a ball, a man who has just ended an affair meets an old acquaintance, who tells him of a
      sickly friend, a jealous obsession and a woman’s dark eyes.
    layout: { from: LOS OJOS SOMBRIOS, to: EL SOLITARIO }

  - id: el-solitario
    title: El solitario
    kind: story
    published: 1913
    description: >-
      Kassim, a meek and gifted jeweler, works day and night on gems that his wife longs to wear.
      Then a customer brings him the finest diamond he has ever held.
    layout: { from: EL SOLITARIO, to: LA MUERTE DE ISOLDA }

  - id: la-muerte-de-isolda
    title: La muerte de Isolda
    kind: story
    published: 1917
    description: >-
      During a performance of Wagner, the narrator sees a beautiful woman stare at the man in the
      seat beside him. Later, that man tells him why.
    layout: { from: LA MUERTE DE ISOLDA, to: EL INFIERNO ARTIFICIAL }

  - id: el-infierno-artificial
    title: El infierno artificial
    kind: story
    published: 1917
    description: >-
      On his moonlit rounds, a gravedigger who sniffs chloroform finds a tiny man huddled in a
      skull, begging for cocaine. A nightmarish tale of addiction.
    layout: { from: EL INFIERNO ARTIFICIAL, to: LA GALLINA DEGOLLADA }

  - id: la-gallina-degollada
    title: La gallina degollada
    kind: story
    published: 1909
    description: >-
      A couple neglect their four disabled sons and pour all their love into a healthy daughter.
      One of the most disturbing stories in the language.
    layout: { from: LA GALLINA DEGOLLADA, to: LOS BUQUES SUICIDANTES }

  - id: los-buques-suicidantes
    title: Los buques suicidantes
    kind: story
    published: 1906
    description: >-
      Why are sound ships found drifting with nobody aboard? One night on deck, a quiet passenger
      says that he once sailed on such a ship.
    layout: { from: LOS BUQUES SUICIDANTES, to: EL ALMOHADON DE PLUMA }

  - id: el-almohadon-de-pluma
    title: El almohadón de pluma
    kind: story
    published: 1907
    description: >-
      A young bride wastes away in her husband’s cold white house, and no doctor can say why. A
      very short classic of horror.
    layout: { from: EL ALMOHADON DE PLUMA, to: EL PERRO RABIOSO }

  - id: el-perro-rabioso
    title: El perro rabioso
    kind: story
    published: 1910
    description: >-
      Rabies is spreading through the Chaco, and a settler has been bitten. His diary records
      forty days under his family’s watchful eyes.
    layout: { from: EL PERRO RABIOSO, to: A LA DERIVA }

  - id: a-la-deriva
    title: A la deriva
    kind: story
    published: 1912
    description: >-
      Bitten by a viper, a man gets into his canoe and sets off down the Paraná. Help is five
      hours away.
    layout: { from: A LA DERIVA, to: LA INSOLACION }

  - id: la-insolacion
    title: La insolación
    kind: story
    published: 1908
    description: >-
      On a farm in the burning Chaco, five fox terriers see a figure that looks just like their
      master, and the older dogs know what it means.
    layout: { from: LA INSOLACION, to: EL ALAMBRE DE PUA }

  - id: el-alambre-de-pua
    title: El alambre de púa
    kind: story
    published: 1912
    description: >-
      Two horses slip out of their field and meet a herd of cows, who boast of a bull that no
      fence can hold.
    layout: { from: EL ALAMBRE DE PUA, to: LOS MENSÚ }

  - id: los-mensu
    title: Los mensú
    kind: story
    published: 1914
    description: >-
      Two loggers spend their advance in one wild week and go back upriver deep in debt, to a
      jungle camp that nobody is allowed to leave.
    layout: { from: LOS MENSÚ, to: YAGUAÍ }

  - id: yaguai
    title: Yaguaí
    kind: story
    published: 1913
    description: >-
      An Englishman’s fox terrier is lent to a laborer to learn to hunt in the forest, just as a
      terrible drought comes to Misiones.
    layout: { from: YAGUAÍ, to: LOS PESCADORES DE VIGAS }

  - id: los-pescadores-de-vigas
    title: Los pescadores de vigas
    kind: story
    published: 1913
    description: >-
      Candiyú wants an Englishman’s gramophone. The price is rosewood logs, which he must fish out
      of the Paraná in full flood.
    layout: { from: LOS PESCADORES DE VIGAS, to: LA MIEL SILVESTRE }

  - id: la-miel-silvestre
    title: La miel silvestre
    kind: story
    published: 1911
    description: >-
      A plump young accountant, proud of his new boots, goes to Misiones for a taste of jungle
      life and ignores his godfather’s warnings.
    layout: { from: LA MIEL SILVESTRE, to: NUESTRO PRIMER CIGARRO }

  - id: nuestro-primer-cigarro
    title: Nuestro primer cigarro
    kind: story
    published: 1917
    description: >-
      An eight-year-old and his sister run wild on a country estate, try tobacco and go to war
      with a bossy young uncle. Quiroga in a mischievous mood.
    layout: { from: NUESTRO PRIMER CIGARRO, to: LA MENINGITIS Y SU SOMBRA }

  - id: la-meningitis-y-su-sombra
    title: La meningitis y su sombra
    kind: story
    published: 1917
    description: >-
      An engineer is called to the bedside of a young woman he hardly knows. In her fever she
      loves him, but what will she feel when it passes?
    layout: { from: LA MENINGITIS Y SU SOMBRA, to: FIN }
