file: books/marti-la-edad-de-oro.html
url: https://raw.githubusercontent.com/GITenberg/La-Edad-de-Oro--publicaci-n-mensual-de-recreo-e-instrucci-n-dedicada-a-los-ni-os-de-Am-rica._19898/d773a4c6671566f3fb51dce644ba3d17b27724d0/19898-h/19898-h.htm
sha256: 1f42af980b988b606799ce8f764720df2921129486468d330047ca4a63e19961
author: José Martí
died: 1895
markup:
  encoding: iso-8859-1
works:
  - id: menique
    title: Meñique
    kind: story
    published: 1889
    description: >-
      The smallest of three brothers wants to know the reason for everything, and takes on an
      enchanted oak, a giant and a clever princess. After a tale by Laboulaye.
    layout: { from: Meñique, to: Cada uno a su oficio }

  - id: bebe-y-el-senor-don-pomposo
    title: Bebé y el señor don Pomposo
    kind: story
    published: 1889
    description: >-
      A rich five-year-old lies awake thinking about a visit on which he was given a splendid
      sword and his orphan cousin was given nothing.
    layout: { from: Bebé y el señor don Pomposo, to: La última página }

  - id: nene-traviesa
    title: Nené traviesa
    kind: story
    published: 1889
    description: >-
      A little girl who adores her father is left alone with the one book that he has asked her
      not to touch.
    layout: { from: Nené traviesa., to: La perla de la mora }

  - id: el-camaron-encantado
    title: El camarón encantado
    kind: story
    published: 1889
    description: >-
      A poor woodcutter spares a magic shrimp that grants wishes, but his wife always has one wish
      more. After a tale by Laboulaye.
    layout: { from: El camarón encantado, to: El Padre las Casas. }

  - id: la-muneca-negra
    title: La muñeca negra
    kind: story
    published: 1889
    description: >-
      For her eighth birthday, Piedad’s parents have bought a doll of silk and porcelain. She
      already has a worn old doll that she loves.
    layout: { from: La muñeca negra, to: Cuentos de elefantes }

  - id: los-dos-ruisenores
    title: Los dos ruiseñores
    kind: story
    published: 1889
    description: >-
      The emperor of China treasures a nightingale’s song until he is sent a jeweled mechanical
      bird. After the tale by Andersen.
    layout: { from: Los dos ruiseñores, to: La galería de las máquinas }
