file: books/galdos-tristana.html
url: https://raw.githubusercontent.com/GITenberg/Tristana_66979/63c76fb8272b1f17432f4bb5efb241c9a49d5e8d/66979-h/66979-h.htm
sha256: b206e2fa8f40b1e67806151549856eec5a1f646a1efe972c5fb796426c42d961
author: Benito Pérez Galdós
died: 1920
markup:
  strip: span.pagenum, .transnote
works:
  - id: tristana
    title: Tristana
    kind: novel
    published: 1892
    description: >-
      A young woman in the power of an aging seducer, who is also her guardian, meets a painter
      and dreams of a life of her own, with work and without marriage.
    layout: { from: I, to: FIN DE LA NOVELA }
