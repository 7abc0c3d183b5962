file: books/blasco-ibanez-la-barraca.html
url: https://raw.githubusercontent.com/GITenberg/La-Barraca_14944/19b2a202ef45b1ef4484e6e4b3659afe0da86c93/14944-h/14944-h.htm
sha256: b7a097cca0ce907574ca42fc9ea6e571ceb8a5dcec2bdcc91066e22669623ad1
author: Vicente Blasco Ibáñez
died: 1928
markup:
  strip: span.pagenum, .footnote, span.label
  noteLinks: a.fnanchor
works:
  - id: la-barraca
    title: La barraca
    kind: novel
    published: 1898
    description: >-
      A hard-working family moves onto a Valencian farm that the neighbors have sworn to keep
      empty. Some dialogue is in Valencian.
    layout: { from: { text: I, occurrence: 2 }, to: 'NOTAS:' }
