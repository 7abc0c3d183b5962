file: books/pardo-bazan-cuentos-de-amor.html
url: https://raw.githubusercontent.com/GITenberg/Cuentos-de-amor_55514/26081224e36c1b268c7735241858404de0bbfa57/55514-h/55514-h.htm
sha256: e87b16688f50cd36415e1ba73a5ef29593ad0e318dfcd8b4450e45664e944b27
author: Emilia Pardo Bazán
died: 1921
markup:
  strip: span.pagenum
  initials: span.lettre
works:
  - id: el-amor-asesinado
    title: El amor asesinado
    kind: story
    published: 1898
    description: >-
      Eva has tried everything to escape from Love, who gets in through every keyhole. At last she
      decides to set a trap for him.
    layout: { from: El amor asesinado, to: El viajero }

  - id: el-viajero
    title: El viajero
    kind: story
    published: 1898
    description: >-
      On a night of storms, Marta opens her door to a charming stranger. In the morning he shows
      no sign of leaving.
    layout: { from: El viajero, to: El corazón perdido }

  - id: el-corazon-perdido
    title: El corazón perdido
    kind: story
    published: 1898
    description: >-
      The narrator finds a living heart in the street and, with a pair of magic spectacles, goes
      looking for the woman who dropped it.
    layout: { from: El corazón perdido, to: Mi suicidio }

  - id: mi-suicidio
    title: Mi suicidio
    kind: story
    published: 1898
    description: >-
      A man resolves to die beneath the portrait of his dead beloved. First he opens the desk
      where she kept her letters.
    layout: { from: Mi suicidio, to: La última ilusión de don Juan }

  - id: el-fantasma
    title: El fantasma
    kind: story
    published: 1898
    description: >-
      A student dines every Thursday with a hearty relative and his pale, nervous wife, who one
      day trusts him with a confession and an errand.
    layout: { from: El fantasma, to: La perla rosa }

  - id: la-perla-rosa
    title: La perla rosa
    kind: story
    published: 1898
    description: >-
      A devoted husband buys his wife a matchless pair of pink pearl earrings. Then one of the
      pearls goes missing.
    layout: { from: La perla rosa, to: Un parecido }

  - id: la-caja-de-oro
    title: La caja de oro
    kind: story
    published: 1898
    description: >-
      She carries a little gold box everywhere and will not say what is in it. He will do anything
      to find out, even pretend to love her.
    layout: { from: La caja de oro, to: La sirena }

  - id: la-sirena
    title: La sirena
    kind: story
    published: 1898
    description: >-
      A well-brought-up young mouse falls in love with a white, green-eyed creature, and will not
      believe his mother’s warnings.
    layout: { from: La sirena, to: Así y todo... }

  - id: primer-amor
    title: Primer amor
    kind: story
    published: 1898
    description: >-
      A boy on the edge of adolescence finds a miniature portrait in his old aunt’s drawer, and
      falls helplessly in love with it.
    layout: { from: Primer amor, to: La inspiración }

  - id: champagne
    title: Champagne
    kind: story
    published: 1898
    description: >-
      The pop of a cork saddens a woman who is paid to be cheerful. Pressed by her companion, she
      tells the story of her wedding day.
    layout: { from: Champagne, to: Sor Aparición }

  - id: la-novia-fiel
    title: La novia fiel
    kind: story
    published: 1898
    description: >-
      Amelia has waited faithfully for Germán through years of engagement. When it is broken off,
      only her confessor knows why.
    layout: { from: La novia fiel, to: Afra }

  - id: cuento-sonado
    title: Cuento soñado
    kind: story
    published: 1898
    description: >-
      A princess shut in a tower looks out at the world she has never seen, and a young shepherd
      resolves to set her free.
    layout: { from: Cuento soñado, to: Los buenos tiempos }

  - id: consuelo
    title: Consuelo
    kind: story
    published: 1898
    description: >-
      Sent to war just before his wedding, Teodoro is badly wounded. Through it all he thinks of
      the woman waiting at home.
    layout: { from: Consuelo, to: La novela de Raimundo }

  - id: el-encaje-roto
    title: El encaje roto
    kind: story
    published: 1898
    description: >-
      At the altar, before the bishop and all the best society, Micaelita says no. Years later she
      explains the very small reason.
    layout: { from: El encaje roto, to: Martina }

  - id: temprano-y-con-sol
    title: Temprano y con sol...
    kind: story
    published: 1898
    description: >-
      Two children turn up at a Madrid station and ask for first-class tickets to Paris. A comedy
      about a very early elopement.
    layout: { from: Temprano y con sol..., to: 'Sí, señor' }

  - id: si-senor
    title: Sí, señor
    kind: story
    published: 1898
    description: >-
      A painfully shy man adores a countess from a distance, and promises himself every night that
      tomorrow he will speak to her.
    layout: { from: 'Sí, señor', to: INDICE }
