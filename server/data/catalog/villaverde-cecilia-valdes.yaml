file: books/villaverde-cecilia-valdes.html
url: https://raw.githubusercontent.com/GITenberg/Cecilia-Vald-s-o-la-Loma-del--ngel_28281/d9fc4b4cc576c5a1ebef9434c15ecc595e0a5c33/28281-h/28281-h.htm
sha256: 401297f87ae5612a31c8d4dbe9d491ece6209396d210f66a27c3b330575f9fab
author: Cirilo Villaverde
died: 1894
markup:
  encoding: iso-8859-1
  strip: a.fnanchor, .footnotes
  verse: p.non:has(br)
works:
  - id: cecilia-valdes
    title: Cecilia Valdés
    kind: novel
    published: 1882
    description: >-
      In Havana around 1830, a free woman of mixed race loves a slave trader’s son. Cuba’s great
      novel of slavery, with the racial language of its time.
    layout:
      from: { text: PRIMERA PARTE, occurrence: 2 }
      to: FIN
      parts: ^\S+ parte$
      chapters: ^(Capítulo |Conclusión)
