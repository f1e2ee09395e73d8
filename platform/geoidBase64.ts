import { fromBase64 } from '@exodus/bytes/base64.js';

/** What the geoid model takes from rfc4648. metro.config.js puts this file in that package's place. */
export const base64 = { parse: fromBase64 };
