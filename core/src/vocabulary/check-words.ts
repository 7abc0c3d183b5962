/* Model-written lists. The real words avoid those whose spelling gives their English away. */

/** By band. Everyone who can use Glosa knows the first band, so it is not asked. */
const REAL_WORDS = [
  '',
  'hallar brazo caer preguntar seguir nunca cuerpo subir acabar correr camino casi boca lado marido buscar cielo quitar sacar empezar',
  'comprar árbol despedir soltar pecho alegría detrás despertar ropa lágrima piedra dedo iglesia fuego jamás sombra huir engañar hombro ruido',
  'lecho diente lástima colgar dueño clavar sobrino nariz pañuelo limpio pecado rincón siglo hambre nube pedazo ancho cuello ladrón rodilla',
  'descansar esquina ajeno odio bolsillo sacudir ahogar anoche milagro exigir mezclar emprender hogar rubio techo reñir amarillo sucio tropezar tapar',
  'manga gallina varón delgado testigo azotar ternura ejército vidrio espanto coser buque harto barro deslizar amargo queja pisar ronco muñeca',
  'gemido madrugada flaqueza padrino alhaja espuma paisaje angosto ráfaga recelo rastro huerto puchero cuna enderezar atropellar tarea moler muelle cuerdo',
  'fregar hilar brinco estropear encina suegro estruendo letrero ladrido pellizco ceño postigo tieso lodo codicia martillo peine lápiz ruidoso préstamo',
  'tecla goloso gatillo derrumbar junco titubear hígado arado estribillo zarza higuera manteca rechinar sótano yeso césped cauce multa bullicio hojear',
  'fangoso andrajoso dintel boina surtir desmán ahijado enjaular timón pulla sandía ahuecar murciélago coscorrón bozal racha garita añejo nabo centeno',
  'grumete marrullero regordete mentón arrumaco zopenco lebrel cenicero gavilán yunque hollín sabandija hacinar juerga espliego zambullir derroche alacena urdir reacio',
];

const INVENTED_WORDS =
  'trasquejo pandurar golmeza resquinar almodejo cernizo barlotar fesquino zarmiel entolmar pelduño gastrear nolgaza dorbilla ' +
  'arrufeño molquear tarbuco cantruejo despilmar jarnilla lombrear suelgo brezuña escolpar';

/** An invented word has no band. */
export type CheckWord = { text: string; band: number | null };

const wordsOf = (list: string, band: number | null): CheckWord[] =>
  (list.match(/\S+/g) ?? []).map((text) => ({ text, band }));

export const CHECK_WORDS = [...REAL_WORDS.flatMap(wordsOf), ...wordsOf(INVENTED_WORDS, null)];
