import { contentContext } from '../../../../../test/support/books';
import { loadSpanish } from '../../../spanish/load';
import { createSentenceEngine } from '../create-engine';

export const spanish = await loadSpanish(contentContext());

const engine = createSentenceEngine({ spanish: Promise.resolve(spanish) });

export const translate = (text, before = '') => engine.translate(text, before);
