file: books/marti-amistad-funesta.html
url: https://raw.githubusercontent.com/GITenberg/Amistad-funestaNovela_18166/fa0ee4454d0d6f3c1013def46c5602bb14c20dfd/18166-h/18166-h.htm
sha256: c6435f737c042db09ebae19f3f7003e84fee6979cfec340c97c029b4adbdca5d
author: José Martí
died: 1895
markup:
  encoding: iso-8859-1
  strip: span.linenum
works:
  - id: amistad-funesta
    title: Amistad funesta (Lucía Jerez)
    kind: novel
    published: 1885
    description: >-
      Lucía loves her high-minded cousin Juan, and grows fiercely jealous of the beautiful girl
      she has befriended. Martí’s only novel.
    layout:
      from: Capítulo I
      to: End of the Project Gutenberg EBook…
      chapters: '^Capítulo '
