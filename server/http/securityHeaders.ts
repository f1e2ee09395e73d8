import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '@/server/settings';

/** `tileOrigins` are the only other hosts that the web app may talk to. */
export function securityHeaders(settings: Settings, tileOrigins: string[]): FastifyHelmetOptions {
  const own = ["'self'", 'blob:', 'data:'];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite is WebAssembly, and MapLibre starts its workers from blobs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: [...own, ...tileOrigins],
        connectSrc: [...own, ...tileOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Several tile providers refuse pages that send no Referer. They get the origin alone.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    strictTransportSecurity: settings.publicUrl?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
    xFrameOptions: { action: 'deny' },
  };
}
