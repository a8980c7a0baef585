import { z } from 'zod';

export const MAX_REPLACED_BODIES = 100;

/** For a table whose `body` is typed text, which must outlive a race between two devices. */
export const typedBodyFields = {
  /** Digests of the texts that this body's author saw and replaced, newest first. None where that is not known. */
  replacedBodies: z.array(z.string().length(8)).max(MAX_REPLACED_BODIES).nullable(),
  /** Sync made this row to keep a text that lost such a race. The next edit clears it. */
  isOtherVersion: z.boolean(),
};

export const typedBodyDefaults = { replacedBodies: null, isOtherVersion: false };

export type TypedBody = { body: string } & z.output<z.ZodObject<typeof typedBodyFields>>;
