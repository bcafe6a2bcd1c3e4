import type { FastifyServerOptions } from 'fastify';

export interface LogSettings {
  level: string;
  /** Standard output by default. */
  stream?: { write(line: string): void };
}

const withoutAddresses = (text = ''): string =>
  text.replace(/[\w.%+'-]{1,64}@[\w.-]+/g, '[address]');

/** Logs name the route and the error, but no header, query, row or email address. */
export function logOptions(settings: LogSettings): FastifyServerOptions['logger'] {
  return {
    ...settings,
    serializers: {
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      // The drivers' errors carry whole rows and recipients in their other properties.
      err: ({ name, code, message, stack }) => ({
        type: name,
        code,
        message: withoutAddresses(message),
        stack: withoutAddresses(stack),
      }),
    },
  };
}
