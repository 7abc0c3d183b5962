file: books/unamuno-la-tia-tula.html
url: https://raw.githubusercontent.com/GITenberg/La-T-a-TulaNovela_44358/92e11e6fea2724430759d2ff15134b2e443ea808/44358-h/44358-h.htm
sha256: 607b3c05e475ba97e7c75dccd73ce636c2b388c316d2da89f90fcb0bf496d606
author: Miguel de Unamuno
died: 1936
markup:
  encoding: iso-8859-1
  strip: span.pagenum
  corrections:
    QUE PUEDE SALTAR EL LECTOR DE NOVELAS: Que puede saltar el lector de novelas
works:
  - id: la-tia-tula
    title: La tía Tula
    kind: novel
    published: 1921
    description: >-
      Strong-willed Gertrudis steers her sister into marriage and takes charge of the children,
      determined to be a mother without ever being a wife.
    layout:
      from: PROLOGO
      to: End of the Project Gutenberg EBook…
      opening: Prólogo
      prefaces: 1
