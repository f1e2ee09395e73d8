/** Lets Space tick a radio button or check box, which React Native for the web leaves to Enter. */
export function startChoiceKeys(): void {
  window.addEventListener(
    'keydown',
    (event) => {
      const { key, repeat, target } = event;
      if (key !== ' ' || !(target instanceof HTMLElement)) return;
      if (!target.matches('[role="radio"], [role="checkbox"]')) return;
      event.preventDefault();
      if (!repeat) target.click();
    },
    true,
  );
}
