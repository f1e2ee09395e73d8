/** A ref that names an icon under the pointer, since React Native's views take no `title`. */
export function tooltipRef(label: string): ((view: unknown) => void) | undefined {
  return (view) => {
    if (view instanceof HTMLElement) view.title = label;
  };
}
