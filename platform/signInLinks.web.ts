export async function watchLinks(listener: (url: string) => void): Promise<void> {
  const report = (url: string) => {
    const { pathname, hash } = new URL(url);
    if (pathname !== '/sign-in' || !hash) return;
    // Keeps the code out of the browser's history.
    window.history.replaceState(window.history.state, '', pathname);
    listener(url);
  };
  window.addEventListener('hashchange', ({ newURL }) => report(newURL));
  report(window.location.href);
}
