import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

const refusal = z.object({ code: z.string(), message: z.string() }).meta({ id: 'Refusal' });
const json = (schema) => ({ content: { 'application/json': { schema } } });
const WHO = { anyone: 'Needs no sign-in.', member: 'For any member.', owner: 'For Owners.' };

const describe = ({ method, path, summary, access, params, query, body, status }) => ({
  type: 'route',
  route: {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: WHO[access],
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    request: { params, query, body: body && { required: true, ...json(body) } },
    responses: {
      [status]: { description: 'Done' },
      default: { description: 'Refused', ...json(refusal) },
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
