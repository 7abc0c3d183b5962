file: books/payro-el-casamiento-de-laucha.html
url: https://raw.githubusercontent.com/GITenberg/El-casamiento-de-Laucha_62952/689b97afaba9bbbccda5274978ba91a4bc9702f7/62952-h/62952-h.htm
sha256: 9a623e02c5a8c9e0cb31b9f79cfb3165c8f6d4c5675eb9b43579ccb22692d35d
author: Roberto J. Payró
died: 1928
markup:
  encoding: iso-8859-1
  strip: span.pagenum, .tnote, p.caption
works:
  - id: el-casamiento-de-laucha
    title: El casamiento de Laucha
    kind: novel
    published: 1906
    description: >-
      A cheerful rogue tells how he drifted into a country store on the pampas and courted the
      widow who owned it. Full of rural Argentine speech.
    layout: { from: INTRODUCCIÓN, to: 'Buenos Aires, 1905.' }
