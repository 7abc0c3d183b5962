import { sharedPath } from '../../dev/server/local-defaults';
import { evaluateSentences } from './sentences';
import { evaluateVocabulary } from './vocabulary';
import { evaluateWords } from './words';

const EVALUATIONS = {
  words: evaluateWords,
  sentences: evaluateSentences,
  vocabulary: evaluateVocabulary,
};

const evalDir = sharedPath('eval');
const asked = process.argv[2];
const chosen = Object.entries(EVALUATIONS).filter(([name]) => !asked || name === asked);

if (!evalDir) {
  console.log('Skipped: the evaluation sets are not in ../shared/eval.');
} else if (chosen.length === 0) {
  console.error('Usage: npm run eval [-- words|sentences|vocabulary]');
  process.exitCode = 1;
} else {
  process.env.CONTENT_MIRROR ??= sharedPath('content') ?? '';
  for (const [, evaluate] of chosen) await evaluate(evalDir);
}
