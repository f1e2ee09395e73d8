/** Phones have no pointer to hover. */
export function tooltipRef(_label: string): ((view: unknown) => void) | undefined {
  return undefined;
}
