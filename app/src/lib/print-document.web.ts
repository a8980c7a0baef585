/**
 * Opens the browser's print dialog, which can save a PDF. Browsers on iOS print the whole page when a frame asks,
 * so the document goes into the page itself, and `web.css` prints nothing else.
 */
export async function printDocument(title: string, html: string): Promise<void> {
  document.getElementById('printed')?.remove();
  const printed = Object.assign(document.createElement('div'), { id: 'printed' });
  // A shadow tree keeps the document's styles and the app's apart.
  const content = printed.attachShadow({ mode: 'open' });
  content.append(new DOMParser().parseFromString(html, 'text/html').documentElement);
  const pictures = Array.from(
    content.querySelectorAll<SVGElement | HTMLElement>('image, img'),
    (picture) => new Promise((resolve) => (picture.onload = picture.onerror = resolve)),
  );
  document.body.append(printed);
  await Promise.all(pictures);

  const appTitle = document.title;
  // The saved file is named after it.
  document.title = title;
  print();

  // A phone reads the page again at each change of paper, long after `afterprint`. So it stays until the user is back.
  const back = new AbortController();
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, () => back.abort(), { capture: true, signal: back.signal });
  back.signal.onabort = () => {
    printed.remove();
    document.title = appTitle;
  };
}
