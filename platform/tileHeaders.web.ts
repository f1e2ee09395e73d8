/** The browser revalidates by itself, and a header of ours would need a CORS preflight. */
export function tileHeaders(): Record<string, string> {
  return {};
}
