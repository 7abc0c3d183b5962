import { z } from 'zod';

import { SHARED_TYPES } from './routes';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Bounds from here on are those of an integer type, not rules of the API. */
const INT32_MAX = 2 ** 31 - 1;

const listSubschemas = (value: JsonSchema['items']) =>
  [value].flat().filter((schema) => typeof schema === 'object');

const listVariants = (schema: JsonSchema) => schema.anyOf ?? schema.oneOf ?? [schema];

const formatValue = (value: unknown) => `\`${JSON.stringify(value)}\``;

function formatVariant(schema: JsonSchema): string {
  const typeName = schema.$ref?.split('/').at(-1);
  if (typeName && typeName in SHARED_TYPES) return `[${typeName}](#${typeName.toLowerCase()})`;
  if (schema.const !== undefined) return formatValue(schema.const);
  if (schema.enum) return schema.enum.map(formatValue).join(', ');
  if (schema.prefixItems)
    return `tuple (${listSubschemas(schema.prefixItems).map(formatType).join('; ')})`;
  if (schema.items) return `array of ${listSubschemas(schema.items).map(formatType).join()}`;
  return schema.format ?? [schema.type ?? 'any JSON'].flat().join(' or ');
}

const formatType = (schema: JsonSchema) => listVariants(schema).map(formatVariant).join(' or ');

function listConstraints(schema: JsonSchema): string[] {
  const { minimum, maximum, minLength, maxLength, maxItems, pattern, format } = schema;
  const bounds = Object.entries({ minimum, maximum, minLength, maxLength, maxItems })
    .filter(([, bound]) => bound !== undefined && Math.abs(bound) < INT32_MAX)
    .map(([name, bound]) => `${name} ${bound}`);
  return pattern && !format ? [...bounds, `\`${pattern.replaceAll('|', '\\|')}\``] : bounds;
}

/** Returns a table row for each field of `schema`. Nested fields are named `a.b` and `a[].b`. */
function listFieldRows(schema: JsonSchema, parentPath = ''): string[] {
  return listVariants(schema).flatMap(({ items, properties = {}, required = [] }) => [
    ...listSubschemas(items).flatMap((item) => listFieldRows(item, `${parentPath}[]`)),
    ...Object.entries(properties).flatMap(([name, field]) => {
      if (typeof field === 'boolean') return [];
      const path = parentPath ? `${parentPath}.${name}` : name;
      const constraints = listVariants(field).flatMap(listConstraints);
      if (!required.includes(name)) constraints.unshift('optional');
      const row = `| \`${path}\` | ${formatType(field)} | ${constraints.join(', ')} |`;
      return [row, ...listFieldRows(field, path)];
    }),
  ]);
}

function renderVariant(schema: JsonSchema): string {
  const rows = listFieldRows(schema);
  if (rows.length === 0) return formatType(schema);
  return ['\n', '| Field | Type | Constraints |', '|-|-|-|', ...rows, '\n'].join('\n');
}

/** Renders `schema` as tables. Every shared type other than `expandedTypeName` becomes a link. */
export function renderSchema(schema: z.ZodType, expandedTypeName?: string): string {
  const metadata = z.registry<{ id: string }>();
  for (const [id, sharedType] of Object.entries(SHARED_TYPES)) {
    if (id !== expandedTypeName) metadata.add(sharedType, { id });
  }
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', metadata });
  return listVariants(jsonSchema).map(renderVariant).join(' or ');
}
