// Writes openapi.json from the route declarations.
import { readFileSync, writeFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { ERROR_CATALOG } from '../contract/errors.js';
import { capitalizeFirstLetter } from '../contract/formatters.js';
import { ROLES_BY_PERMISSION } from '../contract/permissions.js';
import { FIELD_MESSAGES } from '../contract/validation.js';
import { createNamedSchema } from '../src/http/responseSchemas.js';
import { routes } from '../src/routes.js';

const errorSchema = createNamedSchema('ErrorBody', {
  code: v.picklist(Object.keys(ERROR_CATALOG)),
  message: v.string(),
  fieldErrors: v.optional(v.record(v.string(), v.picklist(Object.keys(FIELD_MESSAGES)))),
  existingId: v.optional(v.string()),
});

const componentSchemas = {};

/** A JSON reviver that moves each titled schema to `componentSchemas` and leaves a reference. */
function extractComponent(key, value) {
  if (typeof value?.title !== 'string') {
    return value;
  }
  componentSchemas[value.title] = value;
  return { $ref: `#/components/schemas/${value.title}` };
}

/** Inlines a lazy schema, whose reference to `$defs` would not resolve in the document. */
function inlineLazySchema({ valibotSchema }) {
  return valibotSchema.type === 'lazy' ? convertSchema(valibotSchema.getter()) : undefined;
}

function convertSchema(schema) {
  const { $schema, $defs, ...jsonSchema } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    ignoreActions: ['check', 'partial_check', 'to_lower_case', 'transform', 'trim'],
    overrideSchema: inlineLazySchema,
  });
  return JSON.parse(JSON.stringify(jsonSchema), extractComponent);
}

function buildParameters(location, schema) {
  if (!schema) {
    return [];
  }
  const { properties, required } = convertSchema(schema);
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function buildRequestBody({ operationId, request, requestType = 'application/json' }) {
  const title = `${capitalizeFirstLetter(operationId)}Request`;
  const schema = convertSchema(v.pipe(request.body, v.title(title)));
  return { required: true, content: { [requestType]: { schema } } };
}

function buildResponse(description, body) {
  if (body === null) {
    return { description };
  }
  if (typeof body === 'string') {
    return { description, content: { [body]: { schema: { type: 'string' } } } };
  }
  return { description, content: { 'application/json': { schema: convertSchema(body) } } };
}

function buildOperation(route) {
  const { operationId, summary, permission, request = {} } = route;
  const responses = { default: buildResponse('Error', errorSchema) };
  for (const [status, body] of Object.entries(route.responses)) {
    responses[status] = buildResponse(STATUS_CODES[status], body);
  }
  const roles = ROLES_BY_PERMISSION[permission];
  return {
    operationId,
    summary,
    description: roles && `Roles: ${roles.join(', ')}.`,
    security: roles ? [{ bearerAuth: [] }] : [],
    parameters: [
      ...buildParameters('path', request.params),
      ...buildParameters('query', request.query),
      ...buildParameters('header', request.headers),
    ],
    requestBody: request.body && buildRequestBody(route),
    responses,
  };
}

const paths = {};
for (const route of routes) {
  const path = route.path.replace(/:(\w+)/g, '{$1}');
  paths[path] = { ...paths[path], [route.method]: buildOperation(route) };
}

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const openApiDocument = {
  openapi: '3.1.0',
  info: { title: 'Tradehall API', version },
  paths,
  components: {
    schemas: componentSchemas,
    securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } },
  },
};
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(openApiDocument, null, 2)}\n`,
);
