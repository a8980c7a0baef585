import {
  openView,
  RowIndex,
  sampleHome,
  type Day,
  type Edit,
  type KeyedRow,
  type Row,
  type RowReader,
  type RowsView,
  type TableName,
} from '@meters/core';
import i18next, { t } from 'i18next';
import { z } from 'zod';
import { unitName } from '@/lib/unit-name';
import { definePreference } from './preferences';
import { sampleSlips, type SampleSlip } from './sample-slips';

/** The sample home lives only in memory, so it can be neither changed nor synced. */
export const sampleShown = definePreference('sample-shown', z.boolean(), false);

let built:
  | { day: Day; language: string; view: RowsView; slips: SampleSlip[]; rows: KeyedRow[]; ids: ReadonlySet<unknown> }
  | undefined;

const keyed = <T extends TableName>(table: T, rows: readonly Row<T>[]): KeyedRow<T>[] =>
  rows.map((row) => ({ table, id: row.id, row }));

function indexOf(rows: readonly KeyedRow[], base?: RowReader): RowReader {
  const index = new RowIndex(base);
  rows.forEach((row) => index.put(row));
  return index;
}

export function sampleView(day: Day): RowsView {
  const { language } = i18next;
  if (built?.day === day && built.language === language) return built.view;
  const { household, meters, tariffs, readings, payments } = sampleHome(day, {
    homeName: t('common.sample.name'),
    dayAndNight: [t('meters.dayZone'), t('meters.nightZone')],
    sewage: t('kinds.derived.sewage'),
    nameOf: (utility) => t(`common.utility.${utility}`),
    unitName,
  });
  const home = [
    ...keyed('household', [household]),
    ...keyed('meter', meters),
    ...keyed('tariff', tariffs),
    ...keyed('reading', readings),
    ...keyed('payment', payments),
  ];
  const view = openView(indexOf(home), day);
  const slips = sampleSlips([...view.ledgers.values()]);
  const attachments = slips.map(({ attachment }) => attachment);
  const rows = [...home, ...keyed('attachment', attachments)];
  built = { day, language, view: { ...view, attachments }, slips, rows, ids: new Set(rows.map(({ id }) => id)) };
  return built.view;
}

export const withSampleRows = (own: RowReader): RowReader => indexOf(built?.rows ?? [], own);

export const sampleSlipLines = (attachmentId: string): string[] =>
  built?.slips.find(({ attachment }) => attachment.id === attachmentId)?.lines ?? [];

export const isSampleId = (id: unknown): boolean => built?.ids.has(id) ?? false;

/** Whether an edit changes a row of the sample or hangs a row under one. */
export const touchesSample = ({ id, fields = {} }: Edit): boolean =>
  [id, ...Object.values(fields).flat()].some(isSampleId);
