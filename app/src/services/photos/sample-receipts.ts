import { drawSlip } from '@/lib/photos/draw-slip';
import { photoFiles } from '@/lib/photos/photo-files';
import { storePhoto } from '@/lib/photos/pipeline';
import { sampleSlipLines } from '@/stores/sample';

/** A folder of their own keeps the sample's receipts out of every account. */
export const SAMPLE_SCOPE = 'sample';

const drawing = new Map<string, Promise<unknown>>();

export async function drawSampleReceipt(id: string): Promise<void> {
  if (await photoFiles.has({ scope: SAMPLE_SCOPE, id, size: 'thumb' })) return;
  if (!drawing.has(id)) {
    const drawn = storePhoto(SAMPLE_SCOPE, id, {
      name: null,
      byteCount: 0,
      take: () => drawSlip(sampleSlipLines(id)),
    });
    drawing.set(
      id,
      drawn.finally(() => drawing.delete(id)),
    );
  }
  await drawing.get(id);
}
