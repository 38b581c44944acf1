import { type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';

import type { Settings } from '../config/settings';

export interface LogSink {
  write(line: string): void;
}

export const pathOf = ({ url }: Pick<FastifyRequest, 'url'>): string => url.split('?', 1)[0] ?? '';

/** Only named fields are logged: never a header, a query, a body or a database error's detail. */
export function loggingOptions(
  level: Settings['LOG_LEVEL'],
  stream?: LogSink,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({ disableRequestLogging: level !== 'info' }),
    logger: {
      level,
      stream,
      serializers: {
        req: (request) => ({ method: request.method, url: pathOf(request) }),
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
  };
}
