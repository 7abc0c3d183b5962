const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const HASHES_PER_BLOCK = 2;

/** FNV-1a, cut to 30 bits so that V8 stores it unboxed. */
export function hashWord(word: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < word.length; index += 1) {
    hash = Math.imul(hash ^ word.charCodeAt(index), FNV_PRIME);
  }
  return (hash ^ (hash >>> 15)) & 0x3fffffff;
}

/** The hash of an ordered pair of words, from the hash of each. */
export function combineHashes(first: number, second: number): number {
  return (Math.imul(first, FNV_PRIME) ^ second) & 0x3fffffff;
}

/** The two bits that stand for `hash` in its 32-bit block, chosen by its ten lowest bits. */
function getBlockMask(hash: number): number {
  return (1 << (hash & 31)) | (1 << ((hash >>> 5) & 31));
}

/**
 * A blocked Bloom filter, for look-ups that nearly always miss. A miss costs one memory read, where
 * a Map of strings costs several. About 2% of the absent hashes pass it.
 */
export class BloomFilter {
  private readonly blocks: Int32Array;

  constructor(hashes: readonly number[]) {
    const minBlockCount = Math.max(1, hashes.length / HASHES_PER_BLOCK);
    this.blocks = new Int32Array(2 ** Math.ceil(Math.log2(minBlockCount)));
    for (const hash of hashes) {
      const index = this.getBlockIndex(hash);
      this.blocks[index] = (this.blocks[index] ?? 0) | getBlockMask(hash);
    }
  }

  mayContain(hash: number): boolean {
    const mask = getBlockMask(hash);
    return ((this.blocks[this.getBlockIndex(hash)] ?? 0) & mask) === mask;
  }

  private getBlockIndex(hash: number): number {
    return (hash >>> 10) & (this.blocks.length - 1);
  }
}
