export const CONTRACTIONS = new Map([
  ['al', ['a', 'el']],
  ['del', ['de', 'el']],
]);
