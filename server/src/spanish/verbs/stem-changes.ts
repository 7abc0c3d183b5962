import { accentAt } from '../text/accents';
import { wordSet } from '../text/word-set';

/** Verbs whose stressed e becomes ie, or o becomes ue, beyond the families below. */
const DIPHTHONG_VERBS = wordSet(`
  acrecentar alentar desalentar apacentar apretar desapretar arrendar subarrendar asentar sentar
  aserrar serrar atravesar aventar reventar cegar cerrar encerrar entrecerrar
  cimentar confesar dentar desdentar desmembrar despertar desterrar enterrar desenterrar soterrar
  emparentar empedrar desempedrar empezar comenzar recomenzar tropezar ensangrentar errar herrar
  desherrar escarmentar fregar refregar estregar restregar helar deshelar
  incensar manifestar mentar merendar negar abnegar denegar renegar nevar pensar repensar
  plegar desplegar replegar regar segar sosegar desasosegar tentar temblar retemblar despernar trasegar reasentar salpimentar
  tender atender desatender contender distender entender desentender sobrentender sobreentender
  malentender extender hender heder perder querer tener cerner verter reverter
  acordar concordar discordar recordar acostar costar recostar agorar almorzar amolar apostar asolar
  desolar consolar desconsolar avergonzar desvergonzar colar contar descontar recontar degollar
  denostar descollar desollar hollar resollar encontrar reencontrar forzar esforzar reforzar holgar
  colgar descolgar amoblar renovar rodar rogar soldar soltar sonar resonar
  disonar consonar soñar ensoñar tostar retostar trocar trastrocar tronar atronar retronar volar
  revolar sobrevolar volcar revolcar emporcar descornar desaforar regoldar encordar
  cocer escocer recocer doler condoler moler demoler llover oler poder soler dormir adormir morir`);
const DIPHTHONG_FAMILIES =
  /(?:certar|calentar|gobernar|poblar|defender|mendar|quebrar|sembrar|cender|probar|mostrar|olver|mover|morder|torcer|e(?:nt|r|rt)ir|cernir|hervir|venir|hendir)$/;

/** Verbs whose i or u takes the stress and an accent, beyond the families below. */
const HIATUS_VERBS = wordSet(`
  aliar amnistiar ampliar ansiar arriar ataviar averiar aviar chirriar ciar confiar contrariar criar
  desafiar descarriar desconfiar desliar desvariar desviar enfriar enviar espiar esquiar estriar
  expiar extasiar extraviar fiar guiar hastiar inventariar liar malcriar piar porfiar recriar
  reenviar resfriar rociar vaciar variar gloriar vigiar agriar expatriar repatriar
  aislar airar aullar maullar aunar aupar reunir embaular descafeinar traillar atraillar`);
const HIATUS_FAMILIES = /(?:[^cg]uar|grafiar|[ae]izar|[aeo]h[iu][^aeiou]*[aei]r)$/;

const KEEPS_ITS_E = /(?:gredir|ergir|cernir|hendir)$/;
const LAST_VOWEL = /[aeiou](?=[^aeiou]*$)/;
/** The u of seguir is silent, so it is not the stem's last vowel. */
const LAST_E = /e(?=[^aeiou]*(?:gu)?$)/;

function withDiphthong(stem: string): string {
  return stem
    .replace(/go(?=[^aeiou]*$)/, 'güo')
    .replace(LAST_VOWEL, (vowel) => (vowel === 'e' ? 'ie' : 'ue'))
    .replace('üu', 'ü')
    .replace(/^ie/, 'ye');
}

/** The stem of -ir verbs before an ending with no stressed i: pidió, sintamos, durmiendo. */
export function raisedStem(infinitive: string): string {
  const stem = infinitive.slice(0, -2);
  if (!/[ií]r$/.test(infinitive) || KEEPS_ITS_E.test(infinitive)) return stem;
  return DIPHTHONG_VERBS.has(infinitive)
    ? stem.replace(LAST_VOWEL, 'u')
    : stem.replace(LAST_E, 'i');
}

/** The stem when it carries the stress: pienso, cuenta, pide, envía. */
export function stressedStem(infinitive: string): string {
  const stem = infinitive.slice(0, -2);
  if (infinitive === 'oler') return 'huel';
  if (infinitive === 'jugar') return 'jueg';
  if (infinitive === 'erguir') return 'yergu';
  if (infinitive.endsWith('quirir')) return stem.replace(LAST_VOWEL, 'ie');
  if (DIPHTHONG_VERBS.has(infinitive) || DIPHTHONG_FAMILIES.test(infinitive)) {
    return withDiphthong(stem);
  }
  if (HIATUS_VERBS.has(infinitive) || HIATUS_FAMILIES.test(infinitive)) {
    return accentAt(stem, stem.search(LAST_VOWEL));
  }
  const raised = raisedStem(infinitive);
  return infinitive.endsWith('eír') ? accentAt(raised, raised.length - 1) : raised;
}
