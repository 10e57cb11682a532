// Lists the operations in openapi.json and sends their sample requests.
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { hashPassword } from '../../src/features/auth/passwordHashing.js';
import { PASSWORD } from './accountRequests.js';
import { anonymousClient, createApiClient } from './apiClient.js';
import { SAMPLE_BUILDER_BY_OPERATION } from './sampleRequests.js';

const passwordHash = await hashPassword(PASSWORD);

const CLIENT_FACTORY_BY_CALLER = {
  anonymous: () => anonymousClient,
  staff: affiliateId => createApiClient({ role: 'staff', affiliateId, passwordHash }),
  officer: affiliateId => createApiClient({ role: 'officer', affiliateId, passwordHash }),
  otherOfficer: () => createApiClient({ role: 'officer', passwordHash }),
  admin: () => createApiClient({ role: 'admin', passwordHash }),
};

function describeOperation(method, path, { parameters, requestBody }) {
  const [mediaType] = Object.keys(requestBody?.content ?? {});
  const schemaName = requestBody?.content[mediaType].schema.$ref.split('/').at(-1);
  return {
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    mediaType,
    queryNames: parameters.filter(parameter => parameter.in === 'query').map(({ name }) => name),
    bodyNames: Object.keys(openApiDocument.components.schemas[schemaName]?.properties ?? {}),
  };
}

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => describeOperation(method, path, operation)),
);

/** Returns a valid request of `operation` about new records, with a new client of `caller`. */
export async function createSampleRequest(operation, caller = 'admin') {
  const { name, method, path, mediaType } = operation;
  const owner = await createApiClient({ role: 'officer' });
  return {
    client: await CLIENT_FACTORY_BY_CALLER[caller](owner.affiliateId),
    method,
    path,
    headers: mediaType ? { 'Content-Type': mediaType } : {},
    ...(await SAMPLE_BUILDER_BY_OPERATION[name](owner)),
  };
}

/** An array in `query` repeats its key. `id` is not encoded, so it can be malformed. */
export function sendRequest({ client, method, path, headers, id, query = {}, body }) {
  const queryEntries = Object.entries(query).flatMap(([key, value]) =>
    [value ?? []].flat().map(item => [key, item]),
  );
  const url = `${path.replace('{id}', id)}?${new URLSearchParams(queryEntries)}`;
  return client.sendRequest(method, url, body, headers);
}
