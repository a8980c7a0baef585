let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which can save a PDF, for this page alone. */
export async function printDocument(title: string, html: string): Promise<void> {
  // Some browsers return from print() before they have read the frame, so it stays until the next one.
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = title;
  page.tabIndex = -1;
  page.ariaHidden = 'true';
  page.setAttribute('sandbox', 'allow-same-origin allow-modals');
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  page.srcdoc = html;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
