import type { FastifyHelmetOptions } from '@fastify/helmet';

export const PERMISSIONS_POLICY = 'camera=(self), microphone=(self), geolocation=(self)';

const SELF = "'self'";
const ON_DEVICE = [SELF, 'blob:', 'data:'];

export function securityHeaders(publicUrl: string): FastifyHelmetOptions {
  const isHttps = new URL(publicUrl).protocol === 'https:';
  return {
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        // SQLite runs as WebAssembly in a worker.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        // react-native-web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        fontSrc: [SELF, 'data:'],
        imgSrc: ON_DEVICE,
        mediaSrc: ON_DEVICE,
        connectSrc: ON_DEVICE,
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  };
}
