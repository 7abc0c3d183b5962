file: books/cervantes-don-quijote.html
url: https://raw.githubusercontent.com/GITenberg/Don-Quijote_2000/7879f2c1653ec515d125f49b177c3ef7f596bc3f/2000-h/2000-h.htm
sha256: bd628cd1fd054f0f2a258e357c2f0edbca473a67dda7b2b620f0e86fe29e168c
author: Miguel de Cervantes
died: 1616
markup:
  encoding: iso-8859-1
  strip: p:contains(parte del ingenioso):not(:contains(,))
  corrections:
    sucedidos\]: sucedidos
    (?<=asaduras\.)along: ''
    (?<=<p>.{10,50})</p>\s*<p>(?=\p{Ll}.{5,50}</p>): <br>
    (?<=ir a|cuando ella)</p>\s*<p>: ' '
works:
  - id: don-quijote-1
    title: Don Quijote de la Mancha, primera parte
    kind: novel
    published: 1605
    description: >-
      A country gentleman reads so many romances that he sets out as a knight errant, with a bony
      horse and a talkative neighbor for a squire.
    layout:
      from: PRÓLOGO
      to: Segunda parte del ingenioso…
      chapters: '^Capítulo '
      opening: Prólogo
      prefaces: 1

  - id: don-quijote-2
    title: Don Quijote de la Mancha, segunda parte
    kind: novel
    published: 1615
    description: >-
      Don Quijote and Sancho ride out again, into a world where people have read the first part
      and are ready to play along.
    layout:
      from: PRÓLOGO AL LECTOR
      to: Fin
      chapters: '^Capítulo '
      opening: Prólogo al lector
      prefaces: 1
