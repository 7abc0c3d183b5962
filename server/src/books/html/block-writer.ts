import { Draft, type HtmlBlock, type Setting } from './draft';
import { LONGEST_VERSE } from './lines';

/** Short blocks side by side in one element: the lines of a stanza, or the cells of a row. */
export type Run = { parent: object; separator: string };

/** Collects text into blocks. */
export class BlockWriter {
  blocks: HtmlBlock[] = [];
  draft = new Draft();
  /** A drop cap that waits for the rest of its word. */
  private initial: { letter: string; setting: Setting } | undefined;
  private interrupted: { draft: Draft; blocks: HtmlBlock[] } | undefined;
  private runParent: object | undefined;

  write(text: string, setting: Setting): void {
    if (!this.initial) return this.draft.add(text, setting);
    const { letter } = this.initial;
    const rest = text.trimStart();
    if (!rest) return;
    this.initial = undefined;
    // Some books print the letter again after its picture. Only these letters are words alone.
    if (rest.startsWith(letter)) this.draft.add(rest, setting);
    else this.draft.add(letter + (/[AEIOUY]$/.test(letter) ? text : rest), setting);
  }

  holdInitial(letter: string, setting: Setting): void {
    this.releaseInitial();
    this.initial = { letter, setting };
  }

  /** Ends the current block. Its anchors pass to the next when it has no text. */
  endBlock(run?: Run): void {
    const { draft } = this;
    if (!draft.setting) return;
    const blocks = draft.toBlocks();
    this.draft = new Draft(blocks.length === 0 ? draft.anchors : []);
    for (const block of blocks) this.append(block, run);
    for (const note of draft.notes) this.append(note);
  }

  endRun(): void {
    this.runParent = undefined;
  }

  /** Sets unfinished text aside while a note is read. False when there is none. */
  interrupt(): boolean {
    if (this.interrupted || !this.draft.setting) return false;
    this.interrupted = { draft: this.draft, blocks: this.blocks };
    this.blocks = this.draft.notes;
    this.draft = new Draft();
    return true;
  }

  resume(): void {
    this.endBlock();
    if (this.interrupted) ({ draft: this.draft, blocks: this.blocks } = this.interrupted);
    this.interrupted = undefined;
  }

  finish(): HtmlBlock[] {
    this.releaseInitial();
    this.endBlock();
    return this.blocks;
  }

  private releaseInitial(): void {
    if (this.initial) this.draft.add(this.initial.letter, this.initial.setting);
    this.initial = undefined;
  }

  private append(block: HtmlBlock, run?: Run): void {
    const last = this.blocks.at(-1);
    const fits = run && block.text.length <= LONGEST_VERSE && !block.text.includes('\n');
    if (fits && run.parent === this.runParent && block.text && last?.kind === block.kind) {
      last.text += run.separator + block.text;
      for (const anchor of block.anchors) last.anchors.push(anchor);
      for (const link of block.noteLinks) last.noteLinks.push(link);
    } else {
      this.blocks.push(block);
    }
    this.runParent = fits ? run.parent : undefined;
  }
}
