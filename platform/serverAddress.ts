/** The API and the web app share this address, which has no trailing slash. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080').replace(
  /\/+$/,
  '',
);
