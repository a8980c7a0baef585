import { buildLedger, sampleHome, type Day } from '@meters/core';
import { z } from 'zod';
import { definePreference } from './preferences';
import type { Edit } from './rows/edit';
import { EMPTY_VIEW, type RowsView } from './rows/view';
import { sampleSlips, type SampleSlip } from './sample-slips';

/** The sample home lives only in memory, so it can be neither changed nor synced. */
export const sampleShown = definePreference('sample-shown', z.boolean(), false);

let built: { day: Day; view: RowsView; slips: SampleSlip[]; ids: ReadonlySet<unknown> } | undefined;

export function sampleView(day: Day): RowsView {
  if (built?.day === day) return built.view;
  const { household, meters, tariffs, readings } = sampleHome(day);
  const ledgers = new Map(
    meters.map((meter) => {
      const ofMeter = ({ meterId }: { meterId: string }): boolean => meterId === meter.id;
      return [meter.id, buildLedger(meter, tariffs.filter(ofMeter), readings.filter(ofMeter))];
    }),
  );
  const slips = sampleSlips([...ledgers.values()]);
  const attachments = slips.map(({ attachment }) => attachment);
  const view: RowsView = { ...EMPTY_VIEW, households: [household], ledgers, attachments };
  built = {
    day,
    view,
    slips,
    ids: new Set([household, ...meters, ...tariffs, ...readings, ...view.attachments].map(({ id }) => id)),
  };
  return view;
}

export const sampleSlipLines = (attachmentId: string): string[] =>
  built?.slips.find(({ attachment }) => attachment.id === attachmentId)?.lines ?? [];

export const isSampleId = (id: unknown): boolean => built?.ids.has(id) ?? false;

/** Whether an edit changes a row of the sample or hangs a row under one. */
export const touchesSample = ({ id, fields = {} }: Edit): boolean =>
  [id, ...Object.values(fields).flat()].some(isSampleId);
