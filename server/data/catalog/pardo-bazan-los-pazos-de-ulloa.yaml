file: books/pardo-bazan-los-pazos-de-ulloa.html
url: https://raw.githubusercontent.com/GITenberg/Los-pazos-de-Ulloa_18005/352ad08b0492020070effec3cf84dce122860ad3/18005-h/18005-h.htm
sha256: 0e0df1ba083d1a828cf5e6768666131149b8aed52598da6fb542f1493b441b78
author: Emilia Pardo Bazán
died: 1921
markup:
  encoding: iso-8859-1
  corrections:
    <p>Arriba (?=De los): <h2>VI</h2><p>
    \b-(?=exclam): —
    u\[r\]ces: urces
works:
  - id: los-pazos-de-ulloa
    title: Los pazos de Ulloa
    kind: novel
    published: 1886
    description: >-
      A timid young chaplain arrives at a decaying Galician manor, where the marquis hunts and his
      steward rules, and tries to put the house in order.
    layout:
      from: Tomo I
      to: París, Marzo de 1886.
      skip:
        - { from: Tomo II, to: -XII- }
