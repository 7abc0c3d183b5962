file: books/cervantes-novelas-ejemplares.html
url: https://raw.githubusercontent.com/GITenberg/Novelas-ejemplares_61202/a2adae4b189a01eff945ca091abe6df61fe0ca7c/61202-h/61202-h.htm
sha256: 50226e3a520fddad3e4a973fecb082a9341b66f140dd40eaca9def0f42757b01
author: Miguel de Cervantes
died: 1616
markup:
  strip: span.pagenum, a.fnanchor, .footnotes, .transnote
works:
  - id: la-gitanilla
    title: La gitanilla
    kind: story
    published: 1613
    description: >-
      Preciosa, the wittiest singer and dancer in Madrid, tells a noble suitor that he must first
      live two years among her people. It repeats its age’s prejudices about the Roma.
    layout: { from: LA JITANILLA., to: EL AMANTE LIBERAL. }

  - id: rinconete-y-cortadillo
    title: Rinconete y Cortadillo
    kind: story
    published: 1613
    description: >-
      Two ragged boys, a cardsharp and a cutpurse, reach Seville and find that even thieves must
      join a guild, with rules, ledgers and devotions.
    layout: { from: RINCONETE Y CORTADILLO., to: LA ESPAÑOLA INGLESA. }

  - id: el-licenciado-vidriera
    title: El licenciado Vidriera
    kind: story
    published: 1613
    description: >-
      A love potion leaves a brilliant student convinced that he is made of glass. Crowds follow
      him to hear his sharp answers to every question.
    layout: { from: EL LICENCIADO VIDRIERA., to: LA FUERZA DE LA SANGRE. }

  - id: la-fuerza-de-la-sangre
    title: La fuerza de la sangre
    kind: story
    published: 1613
    description: >-
      A girl of Toledo is abducted and raped by a young nobleman, and takes only a crucifix from
      his room. Seven years later, an accident stirs up the past.
    layout: { from: LA FUERZA DE LA SANGRE., to: EL CELOSO ESTREMEÑO. }

  - id: el-celoso-extremeno
    title: El celoso extremeño
    kind: story
    published: 1613
    description: >-
      A rich and jealous old man shuts his very young bride in a house with no windows on the
      street. An idle youth with a guitar takes it as a challenge.
    layout: { from: EL CELOSO ESTREMEÑO., to: LA ILUSTRE FREGONA. }
