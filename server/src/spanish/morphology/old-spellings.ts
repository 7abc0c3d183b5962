type Respelling = [old: RegExp, modern: string];

/** Golden Age verb forms. Few modern words look like them. */
const OLD_VERB_FORMS: Respelling[] = [
  [/(?<=(?:[aá]b|[iíy]|[aáeé]r)a|[aáeé][sr]e)des$/g, 'is'], // amábades, fuésedes
  [/(?<=[ai]ste)s$/g, 'is'], // dijistes
  [/(?<=[aeií])l(?=l[aeo]s?$)/g, 'r'], // decillo
  [/(?<=[aei])ld(?=[aeo]s?$)/g, 'dl'], // decilde
  [/(?<=tr)[uú][jx]/g, 'aj'], // trujo
  [/(?<=^h)o(?=b(?:o$|ie))/g, 'u'], // hobo
  [/(?<=^pl)ugu(?=ie)/g, 'ac'], // pluguiera
  [/(?<=[tv]e|po)rn(?=[áéí])/g, 'ndr'], // ternía
];

/** Sounds that old or rustic texts spell in another way. */
const OLD_SOUNDS: Respelling[] = [
  [/ss/g, 's'], // assí
  [/ç|s(?=[aouáó])/g, 'z'], // cabeça
  [/z/g, 's'], // muzgo
  [/^e(?=scur)/g, 'o'], // escurecer
  [/^(?=es)/g, 'd'], // esfogar
  [/[çzs](?=[eiéí])/g, 'c'], // hazer
  [/x|g(?=[eiéí])/g, 'j'], // dixo, muger
  [/j(?=[eiéí])/g, 'g'], // jente
  [/q(?=[uü][aeoáé])/g, 'c'], // quando
  [/(?<=^e)s(?=[cpqt])/g, 'x'], // estraño
  [/(?<=^e)x/g, 's'], // expontáneo
  [/^[fj]/g, 'h'], // fermosa
  [/^(?=[aeiouáéíóú])/g, 'h'], // ombre
  [/(?<![cp])h/g, ''], // harmonía
  [/ph|^j(?=u)/g, 'f'], // philosophía, juerte
  [/^g(?=ü)/g, 'b'], // güeno
  [/^g(?=ü)/g, 'h'], // güevo
  [/b|^g(?=ü)/g, 'v'], // bolver
  [/v/g, 'b'], // cavallo
  [/y/g, 'i'], // reyno
  [/y(?=[aeiou])/g, 'll'], // yorar
  [/(?<=[aeiou])(?=c[ei])/g, 's'], // diciplina
  [/mp(?=[tc])/g, 'n'], // asumpto
  [/(?<=^des|^mal)f/g, 'h'], // desfacer
  [/(?<=^(?:o|su))b(?=s)/g, ''], // obscuro
  [/(?<=^tra)s/g, 'ns'], // trasformar
  [/(?<=^tra)ns/g, 's'], // transladar
  [/(?<=[aeiou])(?=t|ci)/g, 'c'], // efeto
  [/(?<=[aeiou])(?=t|ci)/g, 'p'], // conceto
  [/(?<=i)(?=n)/g, 'g'], // indino
  [/(?<=[eu])(?=n)/g, 'm'], // solene
  [/(?<=^(?:i|co))(?=st)/g, 'n'], // istante
  [/(?<=[aáií])(?=[oa]s?$)/g, 'd'], // cansao
  [/(?<=[áéú])$/g, 'd'], // verdá
  [/(?<=..)á$/g, 'ada'], // bofetá
  [/e(?=.{3})/g, 'i'], // recebir
  [/i(?=.{3})/g, 'e'], // siguro
  [/o(?=.{3})/g, 'u'], // sospiro
  [/u(?=.{3})/g, 'o'], // cudicia
];

function respell(word: string, respellings: Respelling[]): string[] {
  const spellings = new Set<string>();
  for (const [old, modern] of respellings) {
    if (word.search(old) === -1) continue;
    for (const { 0: sound, index } of word.matchAll(old)) {
      spellings.add(word.slice(0, index) + modern + word.slice(index + sound.length));
    }
    spellings.add(word.replace(old, modern));
  }
  return [...spellings];
}

export function modernVerbSpellings(word: string): string[] {
  return respell(word, OLD_VERB_FORMS);
}

/** Guesses, each with one sound respelled. Most are not words. */
export function modernSpellings(word: string): string[] {
  return respell(word, OLD_SOUNDS);
}
