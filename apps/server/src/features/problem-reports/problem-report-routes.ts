import { problemReportSchema } from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { submitProblemReport } from './problem-reports';

export function registerProblemReportRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'POST',
    url: '/problem-reports',
    schema: {
      summary: 'Report a problem',
      body: problemReportSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, body }, reply) => {
      await submitProblemReport(context, caller, body);
      return reply.code(204).send();
    },
  });
}
