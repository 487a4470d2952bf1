import cors from 'cors';

/** The browser build is served from another port of this machine or its network. Phones need no CORS. */
export const devCors = cors({
  origin: /^http:\/\/(localhost|\[::1\]|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?$/,
  exposedHeaders: ['Retry-After', 'Content-Range'],
  maxAge: 7200,
});
