file: books/galdos-fortunata-y-jacinta.html
url: https://raw.githubusercontent.com/GITenberg/Fortunata-y-Jacintados-historias-de-casadas_17013/865bf8c64e8a3ca2f40e973ebe005d5a6ad9b82a/17013-h/17013-h.htm
sha256: d36912450a36e36605cb94a900083eb5f27e1061741076e9ef5ba90d49d399a3
author: Benito Pérez Galdós
died: 1920
markup:
  encoding: iso-8859-1
  strip: div.center
  corrections:
    (?<=\p{Ll}|acute;)\s*</p>\s*<p>\s*(?=<i>): ' '
    PARTE SEGUNDA: Parte segunda
    <h3>(Madrid.*)</h3>: <p>$1</p>
works:
  - id: fortunata-y-jacinta
    title: Fortunata y Jacinta
    kind: novel
    published: 1887
    description: >-
      Two women, one from the tenements and one from a merchant family, love the same spoiled man.
      A vast, warm portrait of Madrid, and Galdós’s masterpiece.
    layout:
      from: PARTE PRIMERA
      to: Madrid.—Junio de 1887.
      parts: '^Parte '
      skip:
        - { from: FIN DE LA…, to: Parte segunda }
        - { from: FIN DE LA…, to: PARTE TERCERA }
        - { from: FIN DE LA…, to: PARTE CUARTA }
