import type { Role } from './roles';
import type { Candidate } from './word';

const MODIFIERS = new Set<Role>(['article', 'al', 'determiner', 'quantifier', 'all', 'adjective']);

export function modifiesNoun({ roleAhead }: Candidate): boolean {
  return MODIFIERS.has(roleAhead);
}

/** Whether two readings agree in number and gender, where both show them. */
export function agree(first: Candidate, second: Candidate): boolean {
  if (first.plural !== null && second.plural !== null && first.plural !== second.plural)
    return false;
  if (!first.gender || !second.gender || first.gender === second.gender) return true;
  // El agua, un hacha.
  return (
    second.role === 'noun' &&
    first.gender === 'm' &&
    !first.plural &&
    /^h?[aá]/.test(second.standard)
  );
}
