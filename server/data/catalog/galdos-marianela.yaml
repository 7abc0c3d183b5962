file: books/galdos-marianela.html
url: https://raw.githubusercontent.com/GITenberg/Marianela_17340/4e67b60bc38da27e1fcdfbc995ca2dd9863e5d05/17340-h/17340-h.htm
sha256: 13b9bdc7327c1522a3113eb6849e59cf811f630f8ebde720398e9f005083ed98
author: Benito Pérez Galdós
died: 1920
markup:
  encoding: iso-8859-1
  verse: p:has(br)
works:
  - id: marianela
    title: Marianela
    kind: novel
    published: 1878
    description: >-
      In the mines of northern Spain, a poor orphan is the guide of a blind young man who is sure
      that she is beautiful. Then an eye surgeon comes to the village.
    layout: { from: -I-, to: FIN DE «MARIANELA» }
