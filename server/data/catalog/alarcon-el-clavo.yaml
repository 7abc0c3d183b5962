file: books/alarcon-el-clavo.html
url: https://raw.githubusercontent.com/GITenberg/El-clavo_67248/7d4b7cecca8b29e6f75e9773a08c04324c6d88e1/67248-h/67248-h.htm
sha256: 1e276f91958d8a0b9a103e65fc9c325eaac358fc2b3349bae1a90a5a06af40fe
author: Pedro Antonio de Alarcón
died: 1891
markup:
  strip: span.pagenum, .transnote, p.caption
  headings: p.subh2
  corrections:
    '>PRÓLOGO</h2>': '>EL CLAVO</h2><h2>PRÓLOGO</h2>'
    (I+)</h3>: ($1)</h3>
    FIN DEL PRÓLOGO: Fin del prólogo.
works:
  - id: el-clavo
    title: El clavo
    kind: story
    published: 1853
    description: >-
      A judge who has lost the mysterious woman he loves finds a skull with a nail through it, and
      vows to track down the killer. One of Spain’s first detective stories.
    layout: { from: { text: EL CLAVO, occurrence: 3 }, to: FIN }
