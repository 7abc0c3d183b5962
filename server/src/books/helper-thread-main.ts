import PQueue from 'p-queue';
import { Piscina } from 'piscina';

import { createLogger } from '../logger';
import type { ContentSettings } from '../settings';
import { loadSpanish } from '../spanish/load';
import { analyzeBatch, type BatchAnalyzer } from './batches';

// The worker itself has downloaded whatever can be had.
const settings: ContentSettings = { ...Piscina.workerData, CONTENT_DOWNLOADS: false };
const spanish = await loadSpanish({ settings, logger: createLogger({ LOG_LEVEL: 'error' }) });
// Interleaved batches would end together, and leave the thread idle until the next arrives.
const batchQueue = new PQueue({ concurrency: 1 });

export const getAnalysisVersion = () => spanish.version;

export const analyze: BatchAnalyzer = (batch) => batchQueue.add(() => analyzeBatch(batch, spanish));
