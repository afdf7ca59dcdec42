import { stylesheetHashSource } from './stylesheet';

/** The response headers of a public page that shows this server's images. */
export const createPageHeaders = (publicUrl: string) => ({
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src ${stylesheetHashSource}`,
    `img-src ${new URL(publicUrl).origin}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Cache-Control': 'no-store',
});
