file: books/cane-juvenilia.html
url: https://raw.githubusercontent.com/GITenberg/Juvenilla--Prosa-ligera_41575/87abda1d2dfeba3c6a08ad3c645f9d8d2ed74585/41575-h/41575-h.htm
sha256: 0aedb380b03c93d9963da8133cee3f74d2436b51835ac310c054c6134c04b0fb
author: Miguel Cané
died: 1905
markup:
  encoding: iso-8859-1
  strip: span.pagenum, a.fnanchor, .footnote
works:
  - id: juvenilia
    title: Juvenilia
    kind: novel
    published: 1884
    description: >-
      Night escapes, stolen watermelons and one unforgettable teacher: a memoir of boarding school
      in the Buenos Aires of the 1860s.
    layout:
      from: { text: JUVENILIA, occurrence: 3 }
      to: '1881.'
      opening: Introducción
      prefaces: 1
