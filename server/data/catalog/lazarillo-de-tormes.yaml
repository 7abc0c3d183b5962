file: books/lazarillo-de-tormes.html
url: https://raw.githubusercontent.com/GITenberg/Vida-De-Lazarillo-De-Tormes-Y-De-Sus-Fortunas-Y-Adversidades_320/09ba92df115c1e3e287dbb84486bf98c041ff817/320-h/320-h.htm
sha256: 9eb3d258b004ccea907c85664a1caf9d14117619eb936c843851800e9d753ae6
author: Anónimo
markup:
  encoding: iso-8859-1
  headings: p:contains(Prólogo), p:contains(Tratado), p:contains(Tratado) + p
  corrections:
    '[{}]': ''
    (?<=[a-z:])</p>\s*<p>(?=\p{Ll}): ' '
works:
  - id: lazarillo-de-tormes
    title: Lazarillo de Tormes
    kind: novel
    published: 1554
    description: >-
      A boy from Salamanca serves a blind beggar, a miserly priest and a penniless squire, and
      learns to survive them all. The first picaresque novel.
    layout:
      from: Prólogo
      to: End of the Project Gutenberg EBook…
      chapters: ^(Prólogo|Tratado )
      prefaces: 1
