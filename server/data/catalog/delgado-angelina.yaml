file: books/delgado-angelina.html
url: https://raw.githubusercontent.com/GITenberg/Angelina-novela-mexicana-_16082/890d211ff67f718a141e7c228b2932544d1796e6/16082-h/16082-h.htm
sha256: 67c471096e8ca56689e99b94a9251eab19248ed972da515f955422617c0f9083
author: Rafael Delgado
died: 1914
markup:
  encoding: iso-8859-1
  corrections:
    XXIXV: XXXIV
works:
  - id: angelina
    title: Angelina
    kind: novel
    published: 1893
    description: >-
      Rodolfo returns from his studies to a sleepy Mexican town, and finds his aunts grown poor
      and a gentle orphan living in their house.
    layout: { from: I, to: 'Orizaba, Diciembre de 1893.' }
