import { unpackChunk } from '@glosa/core/chunk-codec';

async function readBook(fetchBody, { id, coverUrl }) {
  const { title, chapters, chunks } = await fetchBody(`/books/${id}`);
  const packedChunks = await Promise.all(
    chunks.map((_, index) => fetchBody(`/books/${id}/chunks/${index}`)),
  );
  const blocks = packedChunks.flatMap((chunk) => unpackChunk(chunk));
  return {
    title,
    coverLength: coverUrl && (await fetchBody(coverUrl)).length,
    chapters: chapters.map(({ title, place }) => ({ title, place })),
    blocks: blocks.map(({ text, place }) => ({ text, place })),
  };
}

/** Reads an account through the API. The result does not depend on the dictionary's version. */
export async function readServerState(call) {
  const fetchBody = async (path) => (await call('GET', path)).body;
  const { library, positions, words, facts } = await fetchBody('/sync');
  const books = await Promise.all(library.map(({ item }) => readBook(fetchBody, item)));
  return { account: await fetchBody('/account'), library, books, positions, words, facts };
}
