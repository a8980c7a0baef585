import type { CameraResult, SourceImage } from './types';

// expo-image-picker's own web picker refuses a whole selection for one file that is no image.
function askForFiles(settings: Partial<HTMLInputElement>): Promise<SourceImage[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  Object.assign(input, settings);
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          name: file.name,
          byteCount: file.size,
          take: async () => new Uint8Array(await file.arrayBuffer()),
        })),
      );
    };
    input.click();
  });
}

/** A phone's browser opens the camera, and a computer's asks for a file. */
export const takePhoto = (): Promise<CameraResult> => askForFiles({ capture: 'environment' });

export const choosePhotos = (limit: number): Promise<SourceImage[]> => askForFiles({ multiple: limit > 1 });

export const choosePdfs = (limit: number): Promise<SourceImage[]> =>
  askForFiles({ accept: 'application/pdf,.pdf', multiple: limit > 1 });

export const interruptedPick = async (): Promise<SourceImage[]> => [];
