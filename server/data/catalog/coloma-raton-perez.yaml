file: books/coloma-raton-perez.html
url: https://raw.githubusercontent.com/GITenberg/Rat-n-P-rez_36558/9c7d6eb720105f08ab82966f30a3bded849f1c51/36558-h/36558-h.htm
sha256: 2cfa0cf66d58c62d7f72e7f26ce3fa6bb92e2b1170a4121d561728a69905cd0f
author: Luis Coloma
died: 1915
markup:
  encoding: iso-8859-1
  strip: a.fnanchor, .footnotes
  initials: span.figleftup
  corrections:
    </td></tr>\s*<tr><td align="left">: <br>
works:
  - id: raton-perez
    title: Ratón Pérez
    kind: story
    published: 1902
    description: >-
      When the boy king Buby loses his first tooth, he waits up for the mouse who collects it, and
      joins him on his rounds. The tale of Spain’s tooth fairy.
    layout: { from: 'Sembrad en los niños la idea,…', to: Biblioteca de RAZÓN Y… }
