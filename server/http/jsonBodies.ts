import type { Api } from '@/server/context';

/** Many clients name JSON in every request, also in a sign-out or a DELETE that has no body. */
export function allowEmptyJsonBodies(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parseJson(request, text, done)),
  );
}
