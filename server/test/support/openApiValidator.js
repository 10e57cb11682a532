// Checks HTTP responses against the committed openapi.json.
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

function findOperation({ paths }, method, url) {
  const [requestPath] = url.split('?');
  const pathTemplate = Object.keys(paths).find(template =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(requestPath),
  );
  return paths[pathTemplate]?.[method.toLowerCase()];
}

/** Returns a function that throws if `openApiDocument` does not describe a response. */
export function createResponseValidator(openApiDocument) {
  const ajv = addFormats(new Ajv({ strict: false }));
  ajv.addSchema(openApiDocument, 'openapi');

  return function validateResponse({ method, url, status, mediaType, body }) {
    const description = `${method} ${url} with status=${status}`;
    const responses = findOperation(openApiDocument, method, url)?.responses ?? {};
    const isJsonError = status >= 400 && mediaType === 'application/json';
    const response = isJsonError ? responses.default : responses[status];
    if (!response || (response.content && !response.content[mediaType])) {
      throw new Error(`openapi.json does not declare ${description}, mediaType=${mediaType}`);
    }
    const schema = response.content?.['application/json']?.schema;
    if (schema && !ajv.validate(toAbsoluteSchema(schema), body)) {
      throw new Error(`${description} violates openapi.json: ${JSON.stringify(ajv.errors)}`);
    }
  };
}

/** Makes the references in a fragment of the document resolvable outside it. */
function toAbsoluteSchema(schema) {
  return JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"openapi#/'));
}
