file: books/clarin-la-regenta.html
url: https://raw.githubusercontent.com/GITenberg/La-Regenta_17073/1d7241178952dfb37b68cf8806e2de8e42a7413c/17073-h/17073-h.htm
sha256: 4c155757864042294d121ec02a5f570fae7c4ee0ac60ee4653c9fab3acbb260b
author: Leopoldo Alas «Clarín»
died: 1901
markup:
  encoding: iso-8859-1
  verse: p.noindent:not(:contains(querido amigo), :contains(amiga mía))
  corrections:
    (?<=\p{Ll}|acute;)\s*</p>\s*<p>\s*(?=<i>): ' '
works:
  - id: la-regenta
    title: La Regenta
    kind: novel
    published: 1884
    description: >-
      In rainy, gossiping Vetusta, a retired judge’s young wife is caught between her ambitious
      confessor and the town’s leading seducer.
    layout:
      from: Tomo I
      to: FIN DE LA NOVELA
      skip:
        - { from: FIN DE LA PRIMERA PARTE, to: —XVI— }
