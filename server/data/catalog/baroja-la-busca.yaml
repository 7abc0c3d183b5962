file: books/baroja-la-busca.html
url: https://raw.githubusercontent.com/GITenberg/La-lucha-por-la-vida--La-busca_43432/d75cc1746504e70c7aa8235b4dcd115498ceee77/43432-h/43432-h.htm
sha256: 2430140e625c4a7efb4231304bb91e6cd6699afb99681657094cb1026abc04f0
author: Pío Baroja
died: 1956
markup:
  encoding: iso-8859-1
  strip: span.pagenum
  headings: h2 + p.center.smcap
  corrections:
    La Taberna De La: La taberna de la
works:
  - id: la-busca
    title: La busca
    kind: novel
    published: 1904
    description: >-
      Young Manuel drifts from a Madrid boarding house through odd jobs and slums, pulled between
      honest work and petty crime. Rich in street slang.
    layout:
      from: PRIMERA PARTE
      to: FIN
      parts: ^\S+ parte$
      chapters: '^Capítulo '
