file: books/palma-tradiciones-peruanas.html
url: https://raw.githubusercontent.com/GITenberg/Tradiciones-peruanas_21282/0a50bb1a23884fa3b28b6e80317ec803adb4a8cb/21282-h/21282-h.htm
sha256: 1628dc4f0b2cac7944c8e4cd534628dd510903c0b115cb9465d7e8eae794a664
author: Ricardo Palma
died: 1919
markup:
  strip: a.fnanchor, .footnotes
  verse: p:has(br)
  headings: p.c
  corrections:
    del per&uacute;: del Perú
works:
  - id: los-polvos-de-la-condesa
    title: Los polvos de la condesa
    kind: story
    published: 1910
    undated: true
    description: >-
      Lima, 1631: the viceroy’s wife is dying of fever and her doctor has given up. The legend of
      how quinine became known to the world.
    layout: { from: LOS POLVOS DE LA CONDESA, to: EL JUSTICIA MAYOR DE LAYCACOTA }

  - id: amor-de-madre
    title: Amor de madre
    kind: story
    published: 1910
    undated: true
    description: >-
      In colonial Lima, a gambler stakes his wife’s ring and brings disaster on his house. She
      must decide what she will give up for her children.
    layout: { from: AMOR DE MADRE, to: LUCAS EL SACRÍLEGO }

  - id: el-resucitado
    title: El resucitado
    kind: story
    published: 1910
    undated: true
    description: >-
      A dying man leaves money for his funeral with a hospital official in Lima, who is tempted to
      keep it. The story behind an old friar’s strange nickname.
    layout: { from: EL RESUCITADO, to: EL CORREGIDOR DE TINTA }

  - id: por-beber-una-copa-de-oro
    title: Por beber una copa de oro
    kind: story
    published: 1910
    undated: true
    description: >-
      A chief returns from Cuzco and scorns his people’s clay cups. A brief legend of how a
      thriving Andean town came to ruin.
    layout: { from: POR BEBER UNA COPA DE ORO, to: UNA EXCOMUNION FAMOSA }

  - id: aceituna-una
    title: Aceituna, una
    kind: story
    published: 1910
    undated: true
    description: >-
      Why should a guest take only one olive? A playful history of a saying, from the days when
      olives were a luxury in Peru.
    layout: { from: 'ACEITUNA, UNA', to: OFICIOSIDAD NO AGRADECIDA }

  - id: oficiosidad-no-agradecida
    title: Oficiosidad no agradecida
    kind: story
    published: 1910
    undated: true
    description: >-
      The archbishop of Lima has a fine new outfit sent to a miserly priest in a threadbare
      cassock. A joke in a page or two.
    layout: { from: OFICIOSIDAD NO AGRADECIDA, to: EL ALMA DE FRAY VENANCIO }

  - id: el-alma-de-fray-venancio
    title: El alma de fray Venancio
    kind: story
    published: 1910
    undated: true
    description: >-
      All Lima is talking about the friar who came back from the other world to see a merchant
      about some money.
    layout: { from: EL ALMA DE FRAY VENANCIO, to: LA TRENZA DE SUS CABELLOS }

  - id: la-nina-del-antojo
    title: La niña del antojo
    kind: story
    published: 1910
    undated: true
    description: >-
      In old Lima nobody could refuse a pregnant woman’s whim, even a tour of a closed convent
      with all her friends.
    layout: { from: LA NIÑA DEL ANTOJO, to: LA LLORONA DEL VIERNES SANTO }
