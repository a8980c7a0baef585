import { isRefusal, MAX_FILE_BYTES, type CsvRefusal } from '@meters/core';
import {
  asPart,
  draftImport,
  exportedCurrency,
  openFile,
  previewImport,
  type ImportDraft,
  type ImportHome,
  type ImportPreview,
} from '@meters/core/src/import';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { logError, logFailure } from '@/lib/error-log';
import { readPickedBytes, releasePicked } from '@/lib/picked-file';
import type { Task, useProgress } from './useProgress';

export type FileProblem = CsvRefusal | { cause: 'unreadable' | 'no-reader' };

export interface OpenFile {
  name: string;
  draft: ImportDraft;
  currency: string;
  preview: ImportPreview;
}

export type FileChange = Partial<Pick<OpenFile, 'draft' | 'currency'>>;

interface FileControl {
  file: OpenFile | null;
  /** Why the file that was picked last could not be opened. */
  problem: FileProblem | null;
  pick(): Promise<void>;
  change(change: FileChange): void;
}

/** `currencyOf` gives the home's currency, knowing that of the file if it is an export of ours. */
export function useOpenFile(
  home: ImportHome,
  currencyOf: (exported: string | undefined) => string,
  start: ReturnType<typeof useProgress>['start'],
): FileControl {
  const [file, setFile] = useState<OpenFile | null>(null);
  const [problem, setProblem] = useState<FileProblem | null>(null);

  async function show(opened: Omit<OpenFile, 'preview'>, task: Task, shareDone: number): Promise<void> {
    const preview = await task.finish(asPart(shareDone, 1, previewImport(opened.draft, home, opened.currency)));
    if (preview) setFile({ ...opened, preview });
  }

  async function open(asset: DocumentPickerAsset, task: Task): Promise<FileProblem | null> {
    if ((asset.size ?? 0) > MAX_FILE_BYTES) return { cause: 'too-large' };
    await task.report(0);
    const opening = await openFile(await readPickedBytes(asset)).catch(logFailure('load the workbook reader'));
    if (!opening) return { cause: 'no-reader' };
    const draft = await task.finish(asPart(0, 0.5, draftImport(opening, asset.name, home)));
    if (!draft || isRefusal(draft)) return draft ?? null;
    await show({ name: asset.name, draft, currency: currencyOf(exportedCurrency(draft)) }, task, 0.5);
    return null;
  }

  async function pick(): Promise<void> {
    try {
      // Every type is offered, since providers give a CSV file half a dozen.
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset) return;
      await start('reading', async (task) => setProblem(await open(asset, task))).finally(() => releasePicked(asset));
    } catch (error) {
      logError('read a spreadsheet', error);
      setProblem({ cause: 'unreadable' });
    }
  }

  function change(changed: FileChange): void {
    if (file) void start('reading', (task) => show({ ...file, ...changed }, task, 0));
  }

  return { file, problem, pick, change };
}
