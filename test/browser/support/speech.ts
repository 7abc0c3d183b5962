import { expect } from './fixtures';

/** Runs in the page. Headless Chromium has no voices. */
function replaceSpeechSynthesis(language) {
  globalThis.currentUtterance = null;
  globalThis.SpeechSynthesisUtterance = class {};
  speechSynthesis.getVoices = () => [{ lang: language, voiceURI: 'fake-voice' }];
  speechSynthesis.speak = (utterance) => (globalThis.currentUtterance = utterance);
  speechSynthesis.cancel = () => (globalThis.currentUtterance = null);
}

/** Call before the app loads. Each utterance lasts until `finishUtterance` is called. */
export const installFakeVoice = (page, language = 'es-ES') =>
  page.addInitScript(replaceSpeechSynthesis, language);

/** Resolves to `{ text, rate }`, or to null when nothing is being spoken. */
export const getUtterance = (page) =>
  page.evaluate(() => {
    const utterance = globalThis.currentUtterance;
    return utterance && { text: utterance.text, rate: utterance.rate };
  });

export async function finishUtterance(page) {
  await expect.poll(() => getUtterance(page)).not.toBeNull();
  await page.evaluate(() => {
    const utterance = globalThis.currentUtterance;
    globalThis.currentUtterance = null;
    utterance.onend();
  });
}
