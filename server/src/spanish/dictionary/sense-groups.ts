import { Multimap } from '../text/multimap';
import { CueStep } from './cue-step';
import type { Cue, EntrySense } from './entry';

/** Senses of which none can fit unless `precondition` holds, so that one test rules out all. */
export type SenseGroup = { precondition: Cue | null; senses: readonly EntrySense[] };

function findRequiredCue({ cues }: EntrySense): Cue | undefined {
  return cues.find(({ negated }) => !negated);
}

/** A step that names a class matches often, so it stays apart from steps that name only words. */
function getGroupKey(cue: Cue | undefined): string {
  if (!cue) return '';
  return cue.steps[0]?.classMask ? `${cue.kind}class` : cue.kind;
}

/** A cue that holds whenever any of `cues` does. They must be of one kind. */
function mergeCues(cues: Cue[]): Cue | null {
  const [first, second] = cues;
  if (!first || !second) return null;
  const names = cues.flatMap(({ steps }) => [...(steps[0]?.names ?? [])]);
  return { kind: first.kind, steps: names.length > 0 ? [new CueStep(names)] : [], negated: false };
}

/** Groups the senses that have cues by the first cue that each requires. */
export function groupCuedSenses(senses: EntrySense[]): SenseGroup[] {
  const cuedSenses = senses.filter(({ cues }) => cues.length > 0);
  if (cuedSenses.length === 0) return [];
  const byKey = new Multimap<EntrySense>();
  for (const sense of cuedSenses) byKey.add(getGroupKey(findRequiredCue(sense)), sense);
  return Array.from(byKey.keys(), (key) => {
    const members = byKey.get(key);
    const requiredCues = members.flatMap((sense) => findRequiredCue(sense) ?? []);
    return { precondition: mergeCues(requiredCues), senses: members };
  });
}
