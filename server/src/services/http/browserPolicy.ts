import type { FastifyHelmetOptions } from '@fastify/helmet';

export type BrowserPolicy = {
  /** Other origins from which the web app loads pictures, such as map tiles. */
  imageOrigins: string[];
  /** Other origins that its scripts call. */
  apiOrigins: string[];
  httpsOnly: boolean;
};

/** The headers that keep a browser safe. A page with needs of its own replaces the content security policy. */
export const browserPolicy = ({
  imageOrigins,
  apiOrigins,
  httpsOnly,
}: BrowserPolicy): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page as it runs.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:', ...imageOrigins],
      connectSrc: ["'self'", 'data:', 'blob:', ...apiOrigins],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // The company's other subdomains are not ours to decide for.
  strictTransportSecurity: httpsOnly && { includeSubDomains: false },
  // Tile servers ask to be told the site, and never need the path.
  referrerPolicy: { policy: 'strict-origin' },
  // In development the app is served from another port.
  crossOriginResourcePolicy: { policy: 'same-site' },
});
