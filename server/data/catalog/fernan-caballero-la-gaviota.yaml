file: books/fernan-caballero-la-gaviota.html
url: https://raw.githubusercontent.com/GITenberg/La-gaviota_23600/e5a05914180b4b76505dc333ef2e01851e6ef38f/23600-h/23600-h.htm
sha256: fdf9eded237ba4d85f07c1bc7b6cd0def4617a0d7105783aea180bb2bf4ee18e
author: Fernán Caballero
died: 1877
markup:
  encoding: iso-8859-1
  strip: a.fnanchor, .footnotes, a.fnanchor1
works:
  - id: la-gaviota
    title: La gaviota
    kind: novel
    published: 1849
    description: >-
      A German surgeon, taken in by an Andalusian village, falls for a fisherman’s wild daughter,
      whose voice could carry her far from home.
    layout:
      from: Capítulo I
      to: FIN
      chapters: '^Capítulo '
