file: books/valle-inclan-sonata-de-primavera.html
url: https://raw.githubusercontent.com/GITenberg/Sonata-de-primaveramemorias-del-marqu-s-de-Bradom-n_42440/4b776599b2590e8de86e366444fb0ad7e5b10f0f/42440-h/42440-h.htm
sha256: 52128cbbdf68fa39b8b32eb9a7228ed44adabd0ef7a1a7c0c42675bbbb7efbd9
author: Ramón del Valle-Inclán
died: 1936
markup:
  encoding: iso-8859-1
  initials: span.lettre
  unheadedChapters: p.nind:not(:has(> i:contains(NOTA)))
works:
  - id: sonata-de-primavera
    title: Sonata de primavera
    kind: novel
    published: 1904
    description: >-
      The young Marquis of Bradomín brings a papal message to an Italian palace, and sets his
      heart on a daughter of the house who is about to enter a convent.
    layout:
      from: M E M O R I A S D E L M A R Q V E S…
      to: J O S E P H M O J A
      chapters: '^Capítulo '
