file: books/unamuno-abel-sanchez.html
url: https://raw.githubusercontent.com/GITenberg/Abel-S-nchezUna-Historia-de-Pasi-n_44512/20ce251e5a728850412d0ab762ca4376a5a7ee52/44512-h/44512-h.htm
sha256: 17a0f56f265ff640a66e438ba7694a8716c8aa0191e6dd40c4520d111cf91b17
author: Miguel de Unamuno
died: 1936
markup:
  encoding: iso-8859-1
  strip: span.pagenum
works:
  - id: abel-sanchez
    title: Abel Sánchez
    kind: novel
    published: 1917
    description: >-
      Joaquín, a doctor, has envied his easygoing friend Abel since they were children. The story
      of Cain, told from the inside. This edition omits most opening ¿ and ¡ marks.
    layout:
      from: { text: ABEL SÁNCHEZ UNA HISTORIA DE PASIÓN, occurrence: 2 }
      to: OBRAS DEL MISMO AUTOR
