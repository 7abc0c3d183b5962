import { TAKES_TO } from '../../../spanish/english/gloss';
import { wordSet } from '../../../spanish/text/word-set';

/* These sets hold English verbs, so that membership follows the sense chosen in context. */

export const MOTION_VERBS = wordSet(`
  advance arrive ascend climb come crawl descend escape fall flee fly go head hurry jump leap move
  return ride rise run rush sail step travel turn walk withdraw`);

/** Verbs that move their object, so that "de" is "from" and "a" is "to". */
export const TRANSFER_VERBS = wordSet(`
  banish bring carry drag draw drive expel extract free get lead lift obtain protect pull push receive
  remove rescue save send separate snatch steal take tear throw`);

/** A noun after one of these is its subject. */
export const INTRANSITIVE_VERBS = wordSet(`
  abound ache advance appear arise arrive ascend bark belong bloom blow burst cease come creak cry
  depend descend die disappear dwell emerge escape exist fall flee float flow fly gleam glow go
  happen hurt jump laugh lie live matter occur persist prevail reign remain resound return rise
  rumble run shine sigh sit sleep smile sound sparkle spring sprout stand stay suffice tingle
  tremble vanish walk work`);

/** Verbs whose object may also be their subject, so that "se" needs no English: "the door opened". */
export const ERGATIVE_VERBS = wordSet(`
  adapt begin bend boil break burn calm change close continue cool crack crash darken develop
  dissolve dress drink drown dry eat end expand fade fill forget freeze gather grow hide improve
  increase join marry melt mix move multiply open pass prepare rest scatter separate shake shave
  sink spread start stir stop stretch turn wake wash`);

export const RECIPROCAL_VERBS = wordSet(
  'embrace greet hate help hug kiss know look love respect see understand write',
);

export const SPEECH_VERBS = wordSet(`
  add admit affirm agree announce answer argue ask assure beg claim comment conclude confess
  confirm continue cry declare exclaim explain growl grumble insist interrupt murmur mutter note
  observe order protest remark repeat reply report reproach respond retort roar say scream shout
  sigh stammer state tell think warn whisper`);

/** Verbs that take a "that" clause. */
export const CLAUSE_VERBS = new Set([
  ...SPEECH_VERBS,
  ...wordSet(`
    advise believe consider discover doubt expect fear feel forget hear hope imagine indicate inform know
    learn notice promise prove realize remember remind reveal see seem show suggest suppose suspect swear
    understand`),
]);

/** Verbs whose subject is nearly always a person. */
export const HUMAN_VERBS = new Set([
  ...SPEECH_VERBS,
  ...wordSet(`
  believe buy choose dance dare decide desire do doubt dream drink eat expect fear feel find
  forget hate hear hope imagine intend kiss know laugh learn like listen look love marry need nod
  own pay pray prefer promise read realize remember see seek sell shrug sigh sing sit sleep smile
  smoke speak study swear talk try understand wait walk want wear wish write`),
]);

/** Verbs whose "lo" or "la" is more often a person than a thing. */
export const PERSONAL_OBJECT_VERBS = wordSet(`
  accompany accuse admire adore amuse annoy arrest bless bore call calm comfort compel console
  convince deceive embrace encourage follow force forgive frighten greet hate help hug insult
  interrupt invite kill kiss love marry meet miss obey oblige offend persuade please punish
  reassure scold surprise thank tire torment visit wake wound`);

/** Verbs whose subjunctive clause becomes an object and an infinitive: "wants him to go". */
export const OBJECT_CONTROL_VERBS = wordSet(`
  advise allow ask beg cause command convince encourage entreat expect forbid force get implore
  invite let like make need order permit persuade prefer request tell urge wait want wish`);

export const BARE_INFINITIVE_VERBS = wordSet('feel have hear let make see watch');

export const GERUND_VERBS = wordSet(
  'admit avoid consider deny enjoy finish imagine include involve mind recommend regret remember suggest',
);

export const COPULAS = wordSet('be become feel remain seem stay');

/** Verbs whose "a" marks a recipient or a goal, and never the direct object. */
export const DATIVE_VERBS = new Set([
  ...TAKES_TO,
  ...wordSet(`
    adapt amount appeal apply attend attribute be cling contribute correspond deliver devote give grant
    hand lend offer owe refer resort sell submit surrender yield`),
]);

export const DOUBLE_OBJECT_VERBS = wordSet('bring give grant hand lend offer owe sell send show');

/** Verbs that usually describe an action in progress. A hyphen stands for a space. */
export const PROGRESSIVE_VERBS = wordSet(
  'approach die drown happen joke listen-to look-for rain sleep snow tremble wait wait-for',
);

/** Verbs that describe an action in progress after "mientras" or a question word. */
export const ACTIVITY_VERBS = wordSet(
  'cry do eat go laugh look read run sing speak talk walk work write',
);

/** Spanish verbs whose present tense, in a question, makes a request or a proposal. */
export const REQUEST_VERBS = wordSet(`
  abrir acompañar ayudar bailar cenar cerrar comer dar decir dejar empezar entrar hacer ir llevar
  pasar perdonar poner prestar salir seguir traer`);

/** Spanish verbs that often precede their subject, whatever their English. */
export const PRESENTATIVE_VERBS = wordSet(`
  arder bastar comenzar empezar entrar estar fallar faltar llegar nacer quedar salir sobrar sonar
  transcurrir`);

/** Spanish verbs whose third person is not also a command, or seldom is. */
export const NON_COMMAND_VERBS = wordSet(
  'caber deber decir estar existir faltar gustar haber hacer ir necesitar parecer pesar poder poner quedar querer resultar saber salir ser tener valer venir vivir',
);

/** Spanish verbs whose "lo" or "la" is a person, unless the sentence has just named a thing. */
export const OFTEN_PERSONAL_OBJECT_VERBS = wordSet(`
  buscar conocer dejar escuchar esperar llevar mirar querer ver vestir`);

/** Spanish verbs whose "se" only adds emphasis: "se comió el pan". */
export const CONSUMPTION_VERBS = wordSet(`
  beber comer creer fumar gastar guardar temer tragar`);

export const TRANSITIVE_PRONOMINAL_VERBS = wordSet('imaginar llamar llevar poner quitar');

/** Spanish verbs after whose object "de" is "from". */
export const SOURCE_VERBS = wordSet(
  'alejar apartar arrancar echar expulsar levantar librar proteger recibir retirar sacar salvar separar',
);

/** Spanish verbs whose indirect object loses something: "le quitó el libro" is "took the book from him". */
export const REMOVAL_VERBS = wordSet(`
  arrancar arrebatar desasir escapar esconder hurtar ocultar quitar robar`);

/** Spanish verbs whose indirect object is the subject of this English verb. */
export const EXPERIENCER_VERBS = new Map(
  Object.entries({
    gustar: 'like',
    agradar: 'like',
    encantar: 'love',
    apetecer: 'fancy',
    faltar: 'lack',
    'hacer falta': 'need',
    'caer bien': 'like',
    'caer mal': 'dislike',
    'dar ganas': 'feel an urge',
    'dar miedo': 'be afraid of',
    'entrar ganas': 'feel an urge',
    'quedar más remedio que': 'have any choice but',
  }),
);

/** The same with "se", for what happens by accident: "se me cayó" is "I dropped it". */
export const ACCIDENTAL_VERBS = new Map(
  Object.entries({ acabar: 'run out of', caer: 'drop', olvidar: 'forget', perder: 'lose' }),
);

/** Spanish verbs whose missing subject is "it". */
export const IMPERSONAL_VERBS = new Set([
  ...wordSet(`
    acontecer amanecer anochecer bastar convenir costar depender doler durar funcionar granizar importar
    interesar llover lloviznar nevar ocurrir oscurecer significar suceder tronar`),
  'dar igual',
  'dar pena',
  'dar vergüenza',
  'hacer falta',
  'hacerse tarde',
  'valer la pena',
]);

/** Spanish verbs whose subject may be a clause after them: "me sorprende que". */
export const EMOTION_VERBS = wordSet(
  'alegrar asombrar asustar consolar disgustar extrañar fastidiar inquietar irritar molestar preocupar sorprender',
);

/** Spanish verbs that take a period of time as their object. */
export const TIME_OBJECT_VERBS = wordSet(`
  cumplir dar durar faltar haber hacer imaginar llevar necesitar olvidar pasar perder querer
  recordar ser tardar tener ver`);

/** Spanish adjectives that describe a person after "ser", where others describe a thing or a fact. */
export const PERSONAL_ADJECTIVES = wordSet(`
  alto amable avaro capaz celoso ciego cobarde cruel delgado desgraciado dichoso discreto feliz
  fiel generoso gordo guapo honrado humilde incapaz infeliz inocente inteligente joven listo loco
  orgulloso perezoso pobre rico sabio simpático sordo tonto tímido valiente viejo`);
