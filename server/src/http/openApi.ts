import { errorReply, PATH_PARAM, type Endpoint } from '@sikka/contract/endpoint';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import type { Route } from './route';

const json = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });
const multipart = { content: { 'multipart/form-data': { schema: z.object({ file: z.file() }) } } };

function successOf({ reply, produces, summary }: Endpoint) {
  if (reply) return { 200: { description: summary, ...json(reply) } };
  if (produces) return { 200: { description: summary, content: { [produces]: {} } } };
  return { 204: { description: 'Done' } };
}

function operationOf(endpoint: Endpoint): ZodOpenApiOperationObject {
  const { path, summary, access, query, body, upload } = endpoint;
  const pathParams = [...path.matchAll(PATH_PARAM)].map(([, name]) => [name, z.string()]);
  return {
    summary,
    security: access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    requestParams: { path: z.object(Object.fromEntries(pathParams)), ...(query && { query }) },
    requestBody: upload ? multipart : body && json(body),
    responses: {
      ...successOf(endpoint),
      default: { description: 'A refusal or a failure', ...json(errorReply) },
    },
  };
}

export function openApiDocument(publicUrl: string, routes: Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const { endpoint } of routes) {
    const path = endpoint.path.replace(PATH_PARAM, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Sikka', version: '1' },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
