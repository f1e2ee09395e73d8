import type { Page } from '@playwright/test';

/**
 * React Native's rules, which react-native-web leaves out: the scale multiplies the font size and
 * line height of Text and TextInput and nothing else, and nested text inherits its limit.
 */
function installScaling() {
  const scaled = (px: unknown) =>
    typeof px === 'number'
      ? `calc(${px}px * min(var(--font-scale, 1), var(--limit, 99)) * var(--fit, 1))`
      : undefined;

  function withScaling(props) {
    const { fontSize, lineHeight } = Object.assign({}, ...[props.style].flat(9));
    const limit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const style = {
      fontSize: scaled(fontSize),
      lineHeight: scaled(lineHeight),
      '--limit': limit && String(limit),
    };
    const dataSet = { ...props.dataSet, text: props.adjustsFontSizeToFit ? 'fitted' : 'plain' };
    return { ...props, style: [props.style, style], dataSet };
  }

  // The bundle exports nothing, but each component passes through here as it is given its name.
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(Object.prototype, 'displayName', {
    set(value) {
      Object.defineProperty(this, 'displayName', { value, writable: true });
      const { render } = this;
      if (render && (value === 'Text' || value === 'TextInput'))
        this.render = (props, ref) => render(withScaling(props), ref);
    },
  });

  function shrinkToFit() {
    for (const text of document.querySelectorAll<HTMLElement>('[data-text=fitted]')) {
      // Yoga knows no automatic minimum width.
      text.parentElement.style.minWidth = '0';
      let fit = 1;
      do text.style.setProperty('--fit', String(fit));
      while (text.scrollWidth > text.clientWidth && (fit -= 0.02) > 0.2);
    }
  }
  new MutationObserver(shrinkToFit).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
  addEventListener('resize', shrinkToFit);
}

/** Call before the app opens, with service workers blocked. Gives the phone's text size setting. */
export async function textSizeSetting(page: Page) {
  await page.addInitScript(installScaling);
  await page.route('**/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    if (!script.includes('fontScale:1,')) throw new Error('Dimensions has no fontScale to set.');
    const body = script.replaceAll('fontScale:1,', 'fontScale:globalThis.fontScale??1,');
    await route.fulfill({ response, body });
  });
  return (fontScale: number) =>
    page.evaluate((scale) => {
      Object.assign(globalThis, { fontScale: scale });
      document.documentElement.style.setProperty('--font-scale', String(scale));
      for (const target of [visualViewport, window]) target.dispatchEvent(new Event('resize'));
    }, fontScale);
}

/** What is cut off, split inside a word, covered or out of reach, in the topmost layer. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_SCROLLER_PX = 88;
    const faults = new Set<string>();
    const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    // Tabs that are not in front stay laid out.
    const tabsBehind = [...document.querySelectorAll('[aria-hidden=true]')].filter(
      ({ clientWidth }) => clientWidth === innerWidth,
    );
    const isBehind = (element: Element) => tabsBehind.some((tab) => tab.contains(element));
    const shown = (selector: string) =>
      [...layer.querySelectorAll<HTMLElement>(selector)].filter(
        (element) =>
          element.checkVisibility() && !isBehind(element) && !element.closest('[data-camera]'),
      );
    const nameOf = (element: HTMLElement) => element.ariaLabel ?? element.textContent;
    const scrollerOf = (element: HTMLElement): HTMLElement | null =>
      element &&
      (getComputedStyle(element).overflowY === 'auto'
        ? element
        : scrollerOf(element.parentElement));

    for (const text of shown('[data-text]:not(span, input, textarea)')) {
      const { left, right } = text.getBoundingClientRect();
      const isCut = text.scrollWidth > text.clientWidth + 1;
      if (isCut || left < 0 || right > innerWidth) faults.add(`Cut off: ${nameOf(text)}`);
      for (const node of text.childNodes) {
        if (!(node instanceof Text)) continue;
        for (const { 0: word, index } of node.data.matchAll(/(?<![\w@.])\w{2,14}(?![\w@])/g)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
            faults.add(`Split: ${word}`);
        }
      }
    }

    for (const element of shown(
      '[role=button], [role=radio], [role=tab], input, div[data-text]:not([aria-hidden])',
    )) {
      const scroller = scrollerOf(element);
      if (scroller && scroller.clientHeight + 1 < Math.min(MIN_SCROLLER_PX, scroller.scrollHeight))
        faults.add(`No room to scroll: ${scroller.textContent.slice(0, 30)}`);
      const box = scroller ?? element;
      if (getComputedStyle(box).pointerEvents === 'none') continue;
      const { left, width, top, bottom } = box.getBoundingClientRect();
      for (const y of [top + 4, bottom - 4]) {
        const hit = document.elementFromPoint(left + width / 2, y);
        if (width > 0 && !box.contains(hit) && !hit?.contains(box))
          faults.add(`Covered: ${nameOf(element)}`);
      }
    }
    return [...faults];
  });
}
