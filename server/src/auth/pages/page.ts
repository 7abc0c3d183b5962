import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Response } from 'express';

/** `title` and `body` are HTML. */
export type Page = { title: string; body: string; status?: number };

const STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8');

// A second tap would send a second code, or find the first one used.
const SCRIPT = `
const disable = (on) => document.querySelectorAll('button').forEach((button) => (button.disabled = on));
addEventListener('submit', () => { disable(true); setTimeout(disable, 15000, false); });
addEventListener('pageshow', () => disable(false));
`;

const allow = (inline: string) =>
  `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;

const POLICY = `default-src 'none'; base-uri 'none'; frame-ancestors 'none'; style-src ${allow(STYLE)}; script-src ${allow(SCRIPT)}`;

export function renderPage({ title, body }: Page): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Glosa</title>
  <style>${STYLE}</style>
</head>
<body>
  <main><p class="brand">Glosa</p><h1>${title}</h1>${body}</main>
  <script>${SCRIPT}</script>
</body>
</html>`;
}

/**
 * Replaces the API's own policy, which would upgrade a form on plain http and block the redirect
 * that follows it.
 */
export function sendPage(response: Response, page: Page, redirectUris: string[]): void {
  const apps = redirectUris.map((uri) => {
    const { origin, protocol } = new URL(uri);
    return origin === 'null' ? protocol : origin;
  });
  response
    .status(page.status ?? 200)
    .set('Content-Security-Policy', `${POLICY}; form-action 'self' ${apps.join(' ')}`)
    .send(renderPage(page));
}
