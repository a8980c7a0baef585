import pLimit from 'p-limit';
import { drawSlip } from '@/lib/photos/draw-slip';
import { photoFiles } from '@/lib/photos/photo-files';
import { storePhoto } from '@/lib/photos/pipeline';
import { sampleSlipLines } from '@/stores/sample';

/** A folder of their own keeps the sample's receipts out of every account. */
export const SAMPLE_SCOPE = 'sample';

const oneAtATime = pLimit(1);

/** Calls take turns, so that a receipt which is shown twice is drawn once. */
export const drawSampleReceipt = (id: string): Promise<void> =>
  oneAtATime(async () => {
    if (await photoFiles.has({ scope: SAMPLE_SCOPE, id, size: 'thumb' })) return;
    await storePhoto(SAMPLE_SCOPE, id, { name: null, byteCount: 0, take: () => drawSlip(sampleSlipLines(id)) });
  });
