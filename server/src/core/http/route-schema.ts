import type { Schema } from '@stylist/domain/validation/validate';
import { type } from 'arktype';
import type { FastifySchema } from 'fastify';
import { getSuccessStatus, type BinaryContent, type Route } from './route';

interface JsonSchemaNode {
  type?: string | string[];
  enum?: unknown[];
  anyOf?: JsonSchemaNode[];
}

/**
 * Rewrites `anyOf: [T, null]` as `type: [T, 'null']`. Fastify's serializer runs a validator for
 * each `anyOf` value, but handles a type list with an inline null check.
 */
function collapseNullable(node: JsonSchemaNode | null): JsonSchemaNode | null {
  if (node?.anyOf?.length !== 2) return node;
  const [branch, ...otherBranches] = node.anyOf.filter((option) => option.type !== 'null');
  if (typeof branch?.type !== 'string' || otherBranches.length > 0) return node;
  return {
    ...branch,
    type: [branch.type, 'null'],
    ...(branch.enum && { enum: [...branch.enum, null] }),
  };
}

export function toJsonSchema(schema: Schema): object {
  // Normalization steps have no JSON Schema form, so they fall back to their input type.
  const jsonSchema = type.raw(schema).toJsonSchema({ dialect: null, fallback: ({ base }) => base });
  return JSON.parse(JSON.stringify(jsonSchema), (_key, node: JsonSchemaNode | null) =>
    collapseNullable(node),
  ) as object;
}

function describeBinaryContent({ contentType }: BinaryContent): object {
  return { content: { [contentType]: { schema: { type: 'string', format: 'binary' } } } };
}

function describeSuccess({ response, binaryResponse }: Route): object {
  if (response) return toJsonSchema(response);
  return binaryResponse ? describeBinaryContent(binaryResponse) : { type: 'null' };
}

/** Builds the schema from which Fastify derives the route's serializer and OpenAPI operation. */
export function buildRouteSchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: route.access === 'public' ? [] : [{ bearerAuth: [] }],
    ...(route.params && { params: toJsonSchema(route.params) }),
    ...(route.query && { querystring: toJsonSchema(route.query) }),
    ...(route.body && { body: toJsonSchema(route.body) }),
    ...(route.binaryBody && { body: describeBinaryContent(route.binaryBody) }),
    ...(route.idempotent && {
      headers: { type: 'object', properties: { 'Idempotency-Key': { type: 'string' } } },
    }),
    response: {
      [getSuccessStatus(route)]: { description: 'Success', ...describeSuccess(route) },
      default: {
        description: 'Refusal',
        content: { 'application/problem+json': { schema: { $ref: 'Problem#' } } },
      },
    },
  };
}
