import { MASS_NOUNS } from '../../../spanish/english/nominals';
import { wordSet } from '../../../spanish/text/word-set';

/** English head words of people, and of the animals that stories call "he" or "she". */
export const ANIMATE_NOUNS = wordSet(`
  abbot accused actor actress adult angel apothecary archbishop assistant athlete aunt author baby
  bachelor baker bandit banker barber baron beggar bishop blonde boss boy boyfriend bricklayer
  bride bridegroom brother brother-in-law canon captain captive cat chap chaplain chief child
  christian citizen classmate clerk coachman colleague colonel companion compatriot cook corporal
  count countess cousin creature criminal customer dad damsel darling daughter dean detective
  devil director doctor dog donkey driver duchess duenna duke emperor empress enemy fairy fan
  farmer father father-in-law fellow fool fox friar friend general gentleman giant girl girlfriend
  gnome goatherd god goddess godfather godmother governor granddaughter grandfather grandmother
  grandson guard guest guide guy gypsy hero heroine host hostess housekeeper hunter husband infant
  inhabitant innkeeper inspector judge kid king kinsman knight lad lady landlady landlord lawyer
  leader licentiate lieutenant lion lord lover madam magician magistrate maid maiden majesty
  marchioness marquis master mayor member merchant milkmaid miller minister mistress mom monk moor
  mother mother-in-law muleteer musician neighbor nephew niece notary nun nurse officer ogre
  orphan owner painter parent partner patient peasant person player poet police pope preacher
  president priest prince princess prisoner pupil queen rascal relative researcher rider robber
  rooster sailor saint scientist secretary sergeant servant sexton shepherd shepherdess sir sister
  slave soldier son spokesperson squire steward stranger student sultan teacher teenager thief
  tourist traveler twin uncle vicar viceroy victim villain visitor waiter warrior widow wife witch
  witness wizard wolf worker worship wretch youngster`);

/** English nouns that take no article in a general sense. */
export const UNCOUNTABLE_NOUNS = new Set([
  ...MASS_NOUNS,
  ...wordSet(`
  access admiration advice affection agriculture air ambition art attention baseball basketball
  beauty beer blood breakfast business calm cancer care charity cheese chess childhood chivalry
  christianity civilization coal coffee cold comfort compassion confidence contempt control corn
  corruption cotton cowardice curiosity damage dawn death delay democracy despair devotion
  difficulty dignity dinner discretion disgust doubt ease education electricity elegance eloquence
  emphasis energy enthusiasm envy equipment eternity experience faith fame fate fear fever fire
  fish flour food fortune freedom friendship fruit garlic glory golf grace grass gratitude hair
  half happiness health heat heaven hell history honey honor hope humanity humility humor hunger
  ice ignorance imagination impatience indifference information innocence insistence intelligence
  interest intimacy iron joy justice land liberty life light literature love lunch luxury madness
  malice mankind mass meat melancholy mercy milk modesty money music nature news oil pain paradise
  passion patience peace people permission philosophy pity pleasure poetry politics pollution
  poverty power pride production purity racism rain reality relief religion remorse research
  resignation respect rest rice sadness safety salt sand science security shame silence silk sin
  sleep smoke snow soccer society solitude sorrow space spirit strength success sugar summer
  supper support taste tea technology tenderness tennis thread time tobacco tourism traffic
  transport trust truth vanity violence virtue water wine winter wisdom wood wool work youth`),
]);

/** The uncountable nouns that usually keep "the", since a story means a particular one. */
export const CONCRETE_NOUNS = wordSet(`
  air beer blood bread business calm cheese coal coffee cold corn cotton damage dirt dust
  equipment evidence fever fire fish flour foliage food fruit furniture gold grass hair heat ice
  imagination information land light meat milk money mud music news oil pain rain rest salt sand
  silk silver smoke snow spirit sugar summer taste thread time truth water wheat wine winter wood
  wool work`);

/** English nouns that take a possessive where Spanish has the article. */
export const INALIENABLE_NOUNS = wordSet(`
  ankle apron arm arms back balance beard belly belt blouse bones boots brain breast breasts
  breath brow brows cap cheek cheeks chest chin cloak clothes coat collar ear ears elbow elbows
  eye eyebrow eyebrows eyelids eyes face feet finger fingers fist fists foot forehead gaze glasses
  gloves hair hand handkerchief hands hat head heart heels helmet hips jacket knee knees lap leg
  legs lip lips memory mind mouth mustache nails nape neck nose palm pants paws pocket pockets
  scarf shirt shoes shoulder shoulders skin skirt sleeve sleeves slippers socks soul stomach sweat
  sword tail tears teeth temples throat thumb tie tongue trousers voice waist wallet wings wrist
  wrists`);

/** English nouns that precede the noun they qualify: "traje de seda" is "silk suit". */
export const ATTRIBUTIVE_NOUNS = wordSet(`
  autumn baseball basketball birthday brass brick bronze business cardboard cherry chocolate clay
  computer copper cotton credit crystal diamond emergency family farm football glass gold golf
  health iron ivory kitchen lace leather linen marble metal music oak olive orange paper pine
  plastic police radio rubber satin security silk silver soccer spring steel stone straw summer
  tax telephone television tennis tin traffic train travel velvet war wax wedding wheat winter
  wood wool`);

/** English nouns that form a compound with their complement: "tasa de interés" is "interest rate". */
export const COMPOUND_HEADS = wordSet(`
  accident agency agent area base camp campaign card center channel class club company conference
  department engine factory field game industry lesson machine market match network office plan plant
  player policy problem process program project rate room school season service shop station store
  system teacher team test ticket tower vendor zone`);

/** English nouns that keep "of" before any complement: "a glass of wine", "the love of God". */
export const PARTITIVE_NOUNS = wordSet(`
  amount bag basket bit bottle box bunch care case couple cup day drop end fear feeling glass grain
  group half handful heap idea image jug kind lack love majority matter memory middle name number pair
  part piece pile point portrait presence rest sack sake series sheet sight sign sort time type`);

/** English nouns after which a name is a place or a title, and not an owner. */
export const TOPONYMIC_NOUNS = wordSet(`
  airport archbishop area bank battle bay bishop capital castle cathedral center church city coast
  convent count countess county court dean district duchess duke east feast government governor
  hospital hotel inhabitant island king kingdom lake marchioness marquis mayor monastery mount
  mountain neighborhood north people police port president prison province queen region resident
  river road school south square state station street town university valley village west`);

/** English nouns that take "the" before "of": "es hijo del rey". */
export const RELATIONAL_NOUNS = wordSet(
  'author cause daughter father head husband master mistress mother owner president son widow wife',
);

/** Spanish singular nouns that may take a plural verb. */
export const COLLECTIVE_NOUNS = wordSet('grupo mayoría mitad multitud parte resto');

/** Spanish forms of address that go with "usted". */
export const FORMAL_VOCATIVES = wordSet(
  'caballero doctor excelencia majestad padre señor señora señorita señorito',
);

export const VEHICLE_NOUNS = wordSet('bicycle boat bus car carriage plane ship taxi train');

/** English nouns that take "on" for "en". */
export const SURFACE_NOUNS = wordSet(`
  back balcony bank beach bench board border branch bridge ceiling chair cheek coast continent
  couch day deck dock earth edge farm floor foot forehead grass ground head hill horse internet
  island journey knee lip list map moon occasion page path planet platform radio road roof screen
  shelf ship shore shoulder side sidewalk sofa stage staircase surface table television terrace
  threshold throne trip trunk wall wharf`);

/** English nouns that take "at" for "en". */
export const POINT_NOUNS = wordSet(`
  airport beginning bottom door end entrance gate home hour instant meeting moment party point school
  station time top university window`);

/** English nouns that take "at" for "a", unless a verb of motion leads to them. */
export const LOCATION_NOUNS = new Set([
  ...POINT_NOUNS,
  ...wordSet(
    'age cost dawn death depth distance foot height level midnight night noon price rate side speed table temperature',
  ),
]);

export const WEEKDAYS = wordSet('lunes martes miércoles jueves viernes sábado domingo');

export const MONTHS = wordSet(`
  enero febrero marzo abril mayo junio julio agosto septiembre setiembre octubre noviembre diciembre`);

export const TIME_NOUNS = new Set([
  ...WEEKDAYS,
  ...MONTHS,
  ...wordSet(`
    año década día hora instante madrugada mañana mes minuto momento noche rato segundo semana siglo
    tarde temporada tiempo verano invierno vez`),
  'fin de semana',
  'mucho tiempo',
]);

export const LANGUAGES = new Map(
  Object.entries({
    alemán: 'German',
    árabe: 'Arabic',
    castellano: 'Castilian',
    chino: 'Chinese',
    español: 'Spanish',
    francés: 'French',
    griego: 'Greek',
    inglés: 'English',
    italiano: 'Italian',
    japonés: 'Japanese',
    latín: 'Latin',
    portugués: 'Portuguese',
    ruso: 'Russian',
  }),
);

export const COURTESY_TITLES = new Map(
  Object.entries({
    don: 'Don',
    doña: 'Doña',
    señor: 'Señor',
    señora: 'Señora',
    señorita: 'Miss',
    señorito: 'Master',
    maese: 'Master',
    doctor: 'Dr.',
    fray: 'Brother',
    sor: 'Sister',
    san: 'Saint',
    santo: 'Saint',
  }),
);

/** Titles that lose their article before a name: "el rey Carlos" is "King Carlos". */
export const RANK_TITLES = wordSet(`
  capitán conde coronel emperador general gobernador juez madre padre papa presidente princesa
  príncipe profesor reina rey sargento senador teniente tía tío`);

/** Women's names that do not end in -a. */
export const FEMININE_NAMES = wordSet(`
  Adelaide Amparo Angustias Asunción Beatriz Caridad Carmen Clotilde Concepción Consuelo Dolores
  Elizabeth Encarnación Ester Esther Gertrudis Guadalupe Inés Irene Isabel Jane Leonor Lulú Lupe
  Luz Maribel Marisol Mary Matilde Mercedes Milagros Montserrat Nieves Paz Pilar Raquel Remedios
  Rocío Rosario Ruth Socorro Sol Soledad Trinidad`);
