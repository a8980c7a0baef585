import { buildLedger, sampleHome, type Day } from '@meters/core';
import { z } from 'zod';
import { definePreference } from './preferences';
import type { Edit } from './rows/edit';
import { EMPTY_VIEW, type RowsView } from './rows/view';

/** The sample home lives only in memory, so it can be neither changed nor synced. */
export const sampleShown = definePreference('sample-shown', z.boolean(), false);

let built: { day: Day; view: RowsView; ids: ReadonlySet<unknown> } | undefined;

export function sampleView(day: Day): RowsView {
  if (built?.day === day) return built.view;
  const { household, meters, tariffs, readings } = sampleHome(day);
  const ledgers = new Map(
    meters.map((meter) => {
      const ofMeter = ({ meterId }: { meterId: string }): boolean => meterId === meter.id;
      return [meter.id, buildLedger(meter, tariffs.filter(ofMeter), readings.filter(ofMeter))];
    }),
  );
  const view: RowsView = { ...EMPTY_VIEW, households: [household], ledgers, attachments: [] };
  built = {
    day,
    view,
    ids: new Set([household, ...meters, ...tariffs, ...readings, ...view.attachments].map(({ id }) => id)),
  };
  return view;
}

export const isSampleId = (id: unknown): boolean => built?.ids.has(id) ?? false;

/** Whether an edit changes a row of the sample or hangs a row under one. */
export const touchesSample = ({ id, fields = {} }: Edit): boolean =>
  [id, ...Object.values(fields).flat()].some(isSampleId);
