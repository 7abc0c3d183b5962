import { createLogger } from '@glosa/server/logger';
import { contentSettingsSchema } from '@glosa/server/settings';
import { bubbleText } from '@glosa/server/spanish/bubble-text';

/** With no mirror, only what is committed can be read. */
export function offlineContent(mirror?: string) {
  const settings = contentSettingsSchema.parse({
    LOG_LEVEL: 'silent',
    CONTENT_DOWNLOADS: 'false',
    CONTENT_CACHE: '/nonexistent',
    CONTENT_MIRROR: mirror,
  });
  return { settings, logger: createLogger(settings) };
}

/** The token that starts at an offset of a paragraph, with its bubble. */
export function tapAt(spanish, paragraph, offset) {
  for (const sentence of spanish.analyze(paragraph)) {
    const index = sentence.tokens.findIndex(({ start }) => sentence.start + start === offset);
    if (index >= 0)
      return { ...sentence.tokens[index], bubble: bubbleText(spanish, sentence, index) };
  }
  throw new Error(`No word starts at ${offset} in: ${paragraph}`);
}

/** Taps the word that has an asterisk before it. */
export function tap(spanish, marked) {
  return tapAt(spanish, marked.replace('*', ''), marked.indexOf('*'));
}
