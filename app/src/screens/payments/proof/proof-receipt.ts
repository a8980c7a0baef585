import { t } from 'i18next';
import { turned } from '@/lib/photos/fit';
import { markup, type Markup } from './markup';
import type { ProofPicture } from './proof-pictures';

/** Heights in widths. A page holds `PAGE`; a receipt up to `WHOLE` is narrowed a little rather than cut. */
const PAGE = 1.25;
const WHOLE = 1.5;
/** Parts overlap, so that no line is lost in a cut. */
const OVERLAP = 0.08;

/** A picture across the page. A long one runs on over further pages instead of shrinking. */
export function receiptFigure({ key, photo, dataUri, caption }: ProofPicture): Markup {
  if (!dataUri) return markup`<p class="missing">${t('payments.proof.missing', { caption })}</p>`;

  const { width, height } = turned(photo, photo.rotation);
  const overlap = width * OVERLAP;
  const count = height <= width * WHOLE ? 1 : Math.ceil((height - overlap) / (width * PAGE - overlap));
  const step = (height - overlap) / count;
  const turn = `translate(${width / 2} ${height / 2}) rotate(${photo.rotation}) translate(${-photo.width / 2} ${-photo.height / 2})`;
  const picture = markup`<image id="p${key}" href="${dataUri}" width="${photo.width}" height="${photo.height}" transform="${turn}"/>`;

  const parts = Array.from({ length: count }, (_, index) => {
    const label = count > 1 ? t('payments.proof.part', { caption, number: index + 1, count }) : caption;
    return markup`<figure><figcaption>${label}</figcaption><svg viewBox="0 ${index * step} ${width} ${step + overlap}">${
      index === 0 ? picture : markup`<use href="#p${key}"/>`
    }</svg></figure>`;
  });
  return markup`${parts}`;
}
