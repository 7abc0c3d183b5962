import { hasLemma, isNoun, isVerb, type NounPhrase, type Phrase, type VerbGroup } from './phrase';

/** A sentence under translation. Every getter returns a copy, so a pass may edit as it iterates. */
export class PhraseList {
  constructor(
    private phrases: Phrase[],
    /** The parsed text before the sentence, where pronouns find their antecedents. */
    private readonly context: Phrase[] = [],
  ) {}

  getAll(): Phrase[] {
    return [...this.phrases];
  }

  getVerbs(): VerbGroup[] {
    return this.phrases.filter(isVerb);
  }

  getNouns(): NounPhrase[] {
    return this.phrases.filter(isNoun);
  }

  getByLemma(...lemmas: string[]): Phrase[] {
    return this.phrases.filter((phrase) => hasLemma(phrase, ...lemmas));
  }

  getNext(phrase: Phrase | undefined, distance = 1): Phrase | undefined {
    const index = phrase ? this.phrases.indexOf(phrase) : -1;
    return index === -1 ? undefined : this.phrases[index + distance];
  }

  getPrevious(phrase: Phrase | undefined, distance = 1): Phrase | undefined {
    return this.getNext(phrase, -distance);
  }

  /** The phrases after `phrase`, up to the next stop. */
  getFollowing(phrase: Phrase): Phrase[] {
    return this.collectUntilStop(phrase, 1);
  }

  /** The phrases before `phrase`, nearest first, back to the previous stop. */
  getPreceding(phrase: Phrase): Phrase[] {
    return this.collectUntilStop(phrase, -1);
  }

  /** All phrases before `phrase`, nearest first, the context included. */
  getHistory(phrase: Phrase): Phrase[] {
    return this.context.concat(this.phrases.slice(0, this.phrases.indexOf(phrase))).reverse();
  }

  getRange(first: Phrase, last: Phrase): Phrase[] {
    return this.phrases.slice(this.phrases.indexOf(first), this.phrases.indexOf(last) + 1);
  }

  includes(phrase: Phrase): boolean {
    return this.phrases.includes(phrase);
  }

  remove(...removed: (Phrase | undefined)[]): void {
    this.phrases = this.phrases.filter((phrase) => !removed.includes(phrase));
  }

  /** Inserts `inserted`, or moves them if they are already in the list. */
  insertBefore(anchor: Phrase, ...inserted: Phrase[]): void {
    this.insertAt(anchor, 0, inserted);
  }

  insertAfter(anchor: Phrase, ...inserted: Phrase[]): void {
    this.insertAt(anchor, 1, inserted);
  }

  replace(replaced: Phrase, replacement: Phrase): void {
    this.phrases = this.phrases.map((phrase) => (phrase === replaced ? replacement : phrase));
  }

  private collectUntilStop(phrase: Phrase, step: 1 | -1): Phrase[] {
    const collected: Phrase[] = [];
    for (let index = this.phrases.indexOf(phrase) + step; ; index += step) {
      const next = this.phrases[index];
      if (!next || next.lemma === '.') return collected;
      collected.push(next);
    }
  }

  private insertAt(anchor: Phrase, offset: number, inserted: Phrase[]): void {
    if (!this.includes(anchor) || inserted.includes(anchor)) return;
    this.remove(...inserted);
    this.phrases.splice(this.phrases.indexOf(anchor) + offset, 0, ...inserted);
  }
}
