import { simulateEstimates } from '../support/vocabulary-simulation';

const BOOKS = [
  'la-lechera',
  'lazaro',
  'el-almohadon-de-pluma',
  'el-monte-de-las-animas',
  'adios-cordera',
  'marianela',
  'niebla',
  'don-quijote-1',
];

export async function evaluateVocabulary() {
  const errorsWith = await simulateEstimates({ readers: 500, books: BOOKS, seed: 2718 });
  console.log('Simulated readers: estimated against true coverage, in points');
  for (const evidence of ['check', 'reading', 'both']) {
    const figures = {
      ...errorsWith(evidence),
      'within3 (true 90% or more)': errorsWith(evidence, 90).within3,
    };
    console.log(
      evidence.padEnd(8),
      Object.entries(figures)
        .map(([name, value]) => `${name} ${value.toFixed(1)}`)
        .join(', '),
    );
  }
}
