export type Attributes = Record<string, string | undefined>;

/** What an element means to a reader. */
export type Role =
  | 'unseen'
  | 'heading'
  | 'verse'
  | 'line'
  | 'note'
  | 'note-reference'
  | 'counter'
  | 'drop-cap'
  | 'plain';

const names = (list: string) => new Set(list.split(' '));

export const CELLS = names('td th');
export const ITEMS = names('li dt dd td th caption figcaption');
export const BLOCKS = names(
  'address article aside blockquote body caption center dd details div dl dt figcaption figure ' +
    'footer h1 h2 h3 h4 h5 h6 header hgroup hr li main nav ol p pre section summary table td text ' +
    'th tr ul',
);
const UNSEEN = names(
  'title script style template desc metadata rt rp annotation annotation-xml iframe audio video',
);

const anyWord = (words: string) => new RegExp(`(?<![a-z])(?:${words})(?![a-z])`, 'i');

/** By an element's class, epub:type or ARIA role. The first match counts. */
const LABELS: [Role, RegExp][] = [
  [
    'note-reference',
    anyWord('noteref|fnanchor|(?:id|sd|mso)?(?:foot|end)note-?(?:ref|link|anc)\\w*'),
  ],
  ['note', anyWord('(?:id|sd|mso)?(?:foot|end|rear|side)note(?:s|text)?|nota[-_]?(?:al)?[-_]?pie')],
  ['counter', anyWord('page-?(?:break|no|num|number)|l(?:ine)?-?num(?:ber)?|num-?verso')],
  ['drop-cap', anyWord('drop-?caps?|capitular|capital|first-?letter|initial')],
  ['verse', anyWord('poem|poema|poetry|poesia|stanza|estrofa|verses?|versos?|linegroup|song')],
  ['line', anyWord('line|i\\d+')],
];

export function roleOf(name: string, attributes: Attributes): Role {
  if (UNSEEN.has(name)) return 'unseen';
  if (/^h[1-6]$/.test(name) || attributes.role === 'heading') return 'heading';
  const label = [attributes.class, attributes['epub:type'], attributes.role].join(' ');
  if (name === 'nav' && /page-list|landmarks/.test(label)) return 'unseen';
  if (name === 'div' && attributes.class === 'nota') return 'note';
  const role = LABELS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'plain';
  // A paragraph styled to start a page may hold a chapter's number.
  if (role === 'counter' && name === 'p' && /break/i.test(attributes.class ?? '')) return 'plain';
  return role === 'note' && (name === 'a' || name === 'sup') ? 'note-reference' : role;
}
