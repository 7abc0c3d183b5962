file: books/alarcon-el-capitan-veneno.html
url: https://raw.githubusercontent.com/GITenberg/El-Capit-n-VenenoThe-Hispanic-Series_29731/9c78633955ea55310b1b37e3ba37444487213028/29731-h/29731-h.htm
sha256: 530d936625098c2da1c0004a78fa26f58a25eb2ad9cef989ac2ee613976eedce
author: Pedro Antonio de Alarcón
died: 1891
markup:
  encoding: iso-8859-1
  strip: a.fnanchor, .footnotes, span.caption
  headings: p.head, p.head3
  corrections:
    NUESTRO HEROE: NUESTRO HÉROE
works:
  - id: el-capitan-veneno
    title: El capitán Veneno
    kind: novel
    published: 1881
    description: >-
      Wounded in a Madrid street battle, a foul-tempered bachelor must recover in the home of a
      widow and her daughter, who gives as good as she gets.
    layout:
      from: PARTE PRIMERA HERIDAS EN EL CUERPO
      to: QUESTIONS FOR CONVERSATION
      parts: '^Parte '
