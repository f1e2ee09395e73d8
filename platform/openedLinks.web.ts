export async function watchOpenedLinks(listener: (url: string) => void): Promise<void> {
  window.addEventListener('hashchange', ({ newURL }) => listener(newURL));
  listener(window.location.href);
}
