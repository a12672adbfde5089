import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

const refusal = z.object({ code: z.string(), message: z.string() }).meta({ id: 'Refusal' });
const json = (schema) => schema && { 'application/json': { schema } };
const file = (type, format) => type && { [type]: { schema: { type: 'string', format } } };
const WHO = { anyone: 'Needs no sign-in.', member: 'For any member.', owner: 'For Owners.' };

const repeatable = z.object({
  'Idempotency-Key': z.string().optional().meta({ description: 'A repeat gets the first answer' }),
});

function describeRequest({ method, access, params, query, body, rawBody }) {
  const content = rawBody ? file('application/octet-stream', 'binary') : json(body);
  const headers = method === 'get' || access === 'anyone' ? undefined : repeatable;
  return { params, query, headers, body: content && { required: true, content } };
}

const describe = (route) => ({
  type: 'route',
  route: {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operation,
    summary: route.summary,
    description: WHO[route.access],
    security: route.access === 'anyone' ? [] : [{ bearer: [] }],
    request: describeRequest(route),
    responses: {
      [route.status]: {
        description: 'Done',
        content: { ...json(route.reply), ...file(route.produces) },
      },
      default: { description: 'Refused', content: json(refusal) },
    },
  },
});

export function describeApi(routes) {
  const document = new OpenApiGeneratorV31(routes.map(describe)).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Boat Tours', version: '1' },
  });
  document.components.securitySchemes = { bearer: { type: 'http', scheme: 'bearer' } };
  return document;
}
