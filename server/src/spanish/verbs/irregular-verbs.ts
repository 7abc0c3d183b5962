import { Multimap } from '../text/multimap';
import type { Tense } from './tenses';

export type Irregularity = {
  /** The stem of the present's yo form and of the present subjunctive. */
  yo?: string;
  /** A stem that takes the unstressed endings -e and -o. */
  preterite?: string;
  future?: string;
  /** The command for tú. */
  command?: string;
  /** Whole tenses that follow no rule. */
  rows?: Partial<Record<Tense, string>>;
  /** The only prefixes that make a compound. Without this, any verb that ends so is one. */
  prefixes?: string[];
};

const NO_FORMS = '- - - - - -';
const FUI = 'fui fuiste fue fuimos fuisteis fueron';

export const IRREGULAR_ROOTS = new Map<string, Irregularity>(
  Object.entries({
    ser: {
      prefixes: [],
      command: 'sé',
      rows: {
        pres: 'soy eres es somos sois son sos',
        pret: FUI,
        impf: 'era eras era éramos erais eran',
        subj: 'sea seas sea seamos seáis sean',
      },
    },
    ir: {
      prefixes: [],
      yo: 'vay',
      rows: {
        ger: 'yendo',
        pres: 'voy vas va vamos vais van',
        pret: FUI,
        impf: 'iba ibas iba íbamos ibais iban',
        imp: '- ve vaya vamos id vayan',
      },
    },
    estar: {
      prefixes: [],
      preterite: 'estuv',
      rows: {
        pres: 'estoy estás está estamos estáis están',
        subj: 'esté estés esté estemos estéis estén',
      },
    },
    haber: {
      yo: 'hay',
      preterite: 'hub',
      future: 'habr',
      rows: { pres: 'he has ha hemos habéis han', imp: NO_FORMS },
    },
    dar: {
      prefixes: [],
      rows: {
        pres: 'doy das da damos dais dan',
        pret: 'di diste dio dimos disteis dieron',
        subj: 'dé des dé demos deis den',
      },
    },
    ver: {
      prefixes: ['pre', 'entre', 're', 'tras', 'ante'],
      yo: 've',
      rows: { part: 'visto', impf: 'veía veías veía veíamos veíais veían' },
    },
    saber: {
      yo: 'sep',
      preterite: 'sup',
      future: 'sabr',
      rows: { pres: 'sé sabes sabe sabemos sabéis saben sabés' },
    },
    soler: {
      prefixes: [],
      rows: { fut: NO_FORMS, cond: NO_FORMS, subjre: NO_FORMS, imp: NO_FORMS },
    },
    andar: { prefixes: ['des'], preterite: 'anduv' },
    caber: { yo: 'quep', preterite: 'cup', future: 'cabr' },
    poder: { preterite: 'pud', future: 'podr', rows: { ger: 'pudiendo' } },
    querer: { preterite: 'quis', future: 'querr' },
    tener: { yo: 'teng', preterite: 'tuv', future: 'tendr', command: 'ten' },
    venir: { yo: 'veng', preterite: 'vin', future: 'vendr', command: 'ven' },
    poner: {
      yo: 'pong',
      preterite: 'pus',
      future: 'pondr',
      command: 'pon',
      rows: { part: 'puesto' },
    },
    hacer: { yo: 'hag', preterite: 'hic', future: 'har', command: 'haz', rows: { part: 'hecho' } },
    facer: { yo: 'fag', preterite: 'fic', future: 'far', command: 'faz', rows: { part: 'fecho' } },
    bendecir: { yo: 'bendig', preterite: 'bendij' },
    maldecir: { yo: 'maldig', preterite: 'maldij' },
    decir: { yo: 'dig', preterite: 'dij', future: 'dir', command: 'di', rows: { part: 'dicho' } },
    ducir: { preterite: 'duj' },
    traer: { yo: 'traig', preterite: 'traj' },
    raer: { yo: 'raig' },
    caer: { yo: 'caig' },
    oír: { yo: 'oig', rows: { pres: 'oigo oyes oye oímos oís oyen oís' } },
    salir: { yo: 'salg', future: 'saldr', command: 'sal' },
    valer: { yo: 'valg', future: 'valdr' },
    asir: { yo: 'asg' },
    abrir: { prefixes: ['entre', 're'], rows: { part: 'abierto' } },
    cubrir: { rows: { part: 'cubierto' } },
    scribir: { rows: { part: 'scrito' } },
    morir: { rows: { part: 'muerto' } },
    olver: { rows: { part: 'uelto' } },
    romper: { prefixes: [], rows: { part: 'roto' } },
    freír: { rows: { part: 'frito' } },
    imprimir: { rows: { part: 'impreso' } },
    proveer: { rows: { part: 'provisto' } },
    pudrir: { rows: { part: 'podrido' } },
  } satisfies Record<string, Irregularity>),
);

const ROOTS_BY_ENDING = new Multimap<string>();
for (const root of IRREGULAR_ROOTS.keys()) ROOTS_BY_ENDING.add(root.slice(-3), root);

/** The irregular verb that this one is built on (tener for detener), or else the verb itself. */
export function rootOf(infinitive: string): string {
  const root = ROOTS_BY_ENDING.get(infinitive.slice(-3)).find((each) => {
    if (!infinitive.endsWith(each)) return false;
    return IRREGULAR_ROOTS.get(each)?.prefixes?.includes(infinitive.slice(0, -each.length)) ?? true;
  });
  return root ?? infinitive;
}
