import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from './share-file';

const A4_POINTS = { width: 595, height: 842 };

/** iOS takes its margins from here, and Android from the page's own `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Makes a PDF of the page and opens the share sheet with it. */
export async function printDocument(title: string, html: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS })).uri);
  const content = await printed.bytes();
  printed.delete();
  await shareFile({ name: `${title}.pdf`, mimeType: 'application/pdf', content });
}
