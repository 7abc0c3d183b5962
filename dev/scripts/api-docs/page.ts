import { fileURLToPath } from 'node:url';

import { apiErrorSchema } from '@glosa/core/api-error';
import { format } from 'prettier';

import { ROUTE_SECTIONS, SHARED_TYPES, type RouteDescription } from './routes';
import { renderSchema } from './schema-markdown';

export const API_DOCS_PATH = fileURLToPath(new URL('../../../docs/api.md', import.meta.url));

const INTRODUCTION = `# API

\`npm run api-docs\` generates this page from the zod schemas in \`core/src\`, which the app and the
server both validate with, and from the route list in \`dev/scripts/api-docs/routes.ts\`.

- Send the session token as \`Authorization: Bearer TOKEN\`, unless a route is open to guests.
- A request field goes in the path if the route names it. The others go in the query of a GET or
  DELETE, and otherwise in a JSON body of at most 1 MB.
- Times are ISO 8601 in UTC. A \`place\` is a character offset into a book's text.
- Every change under [Sync](#sync) is idempotent. [Offline and sync](offline-and-sync.md) has the
  merge rules.

## Errors

\`code\` is for programs, and \`message\` can be shown to the reader.
${renderSchema(apiErrorSchema)}
Any route can return these, besides those that it lists:

| Status | Code | When |
|-|-|-|
| 400 | \`invalid-request\` | The input fails its schema. The status is 413 for a body over the limit. |
| 401 | \`sign-in-required\` | The token is missing, expired or revoked. |
| 500 | \`server-error\` | The request failed unexpectedly. |
| 503 | \`unavailable\` | The database is unreachable. |`;

function renderRoute([route, description]: [string, RouteDescription]): string {
  const { summary, allowsGuests, request, response = '204, with no body.', errors } = description;
  return [
    `### ${route.replace(/:(\w+)/g, '{$1}')}`,
    allowsGuests ? `Open to guests. ${summary}` : summary,
    request && `Request: ${renderSchema(request)}`,
    `Response: ${typeof response === 'string' ? response : renderSchema(response)}`,
    errors &&
      `Errors: ${errors
        .toSorted()
        .map((error) => `\`${error}\``)
        .join(', ')}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function renderApiDocs(): Promise<string> {
  const routeSections = Object.entries(ROUTE_SECTIONS).flatMap(([title, routes]) => [
    `## ${title}`,
    ...Object.entries(routes).map(renderRoute),
  ]);
  const typeSections = Object.entries(SHARED_TYPES).map(
    ([name, schema]) => `### ${name}\n\n${renderSchema(schema, name)}`,
  );
  const markdown = [INTRODUCTION, ...routeSections, '## Types', ...typeSections].join('\n\n');
  return format(markdown, { parser: 'markdown' });
}
