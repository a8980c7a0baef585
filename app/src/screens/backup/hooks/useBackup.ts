import { bringBackFromBackup } from '@meters/core';
import type { OpenedBackup, RestorePlan } from '@meters/core/src/backup';
import { BACKUP_LIMITS, BackupError } from '@meters/core/src/backup/backup-error';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useCommand } from '@/components/commands/useCommand';
import { askToConfirm } from '@/components/feedback/ask';
import { toast } from '@/components/feedback/toast';
import { logError, logFailure } from '@/lib/error-log';
import { pickedInParts } from '@/lib/large-file';
import { releasePicked } from '@/lib/picked-file';
import { StorageError } from '@/lib/storage-error';
import type * as BackupService from '@/services/backup/backup';
import { rememberBackup } from '@/stores/last-backup';
import { currentScope } from '@/stores/scope';
import { showSample } from '@/stores/shown-rows';
import { readingWording } from '../../readings/reading-questions';

const REDRAW_MS = 100;

type Task = 'save' | 'open' | 'restore';

export interface Work {
  task: Task;
  /** From 0 to 1. */
  share: number;
}

export interface ChosenBackup {
  backup: OpenedBackup;
  plan: RestorePlan;
}

interface Backup {
  work: Work | null;
  failure: { title: string; text: string } | null;
  /** The file that waits for Restore. */
  chosen: ChosenBackup | null;
  save(): Promise<void>;
  choose(): Promise<void>;
  restore(bringsBackDeleted: boolean): Promise<void>;
  cancel(): void;
}

function causeOf(error: unknown): string {
  if (error instanceof StorageError) return t(`common.storage.${error.problem}`);
  const limits = { gigabytes: BACKUP_LIMITS.bytes / 1e9, megabytes: BACKUP_LIMITS.rowBytes / 1e6 };
  if (error instanceof BackupError) return t(`backup.problem.${error.problem}`, limits);
  return t(`backup.problem.${(error as Error).name === 'AsyncRequireError' ? 'offline' : 'unexpected'}`);
}

const confirm = (question: 'incomplete' | 'saved', count = 0): Promise<boolean> =>
  askToConfirm({
    title: t(`backup.${question}.title`, { count }),
    text: t(`backup.${question}.text`),
    label: t(`backup.${question}.yes`),
  });

export function useBackup(onRestored: () => void): Backup {
  const runCommand = useCommand();
  const [work, setWork] = useState<Work | null>(null);
  const [failure, setFailure] = useState<Backup['failure']>(null);
  const [chosen, setChosen] = useState<ChosenBackup | null>(null);
  const [picked, setPicked] = useState<DocumentPickerAsset>();
  useEffect(() => picked && (() => releasePicked(picked)), [picked]);

  async function run(
    task: Task,
    steps: (service: typeof BackupService, report: BackupService.ReportProgress) => Promise<void>,
  ): Promise<void> {
    setFailure(null);
    setWork({ task, share: 0 });
    let drawnAt = Date.now();
    try {
      await steps(await import('@/services/backup/backup'), async (done, total) => {
        if (Date.now() - drawnAt < REDRAW_MS) return;
        setWork({ task, share: done / total });
        // A phone reads and writes files without ever giving way, so the bar could not move.
        if (AppState.currentState === 'active') await new Promise((resolve) => setTimeout(resolve));
        drawnAt = Date.now();
      });
    } catch (error) {
      logError(`${task} a backup`, error);
      setChosen(null);
      setFailure({ title: t(`backup.failed.${task}`), text: causeOf(error) });
    }
    setWork(null);
  }

  const save = (): Promise<void> =>
    run('save', async ({ makeBackup }, report) => {
      const opened = currentScope();
      const { file, madeAt, missing } = await makeBackup(opened, report);
      setWork({ task: 'save', share: 1 });
      if (missing > 0 && !(await confirm('incomplete', missing))) return file.discard();
      if (!(await file.handOver()) && !(await confirm('saved'))) return;
      await rememberBackup(opened.store, madeAt).catch(logFailure('remember a backup'));
      toast(t('backup.done'));
    });

  async function choose(): Promise<void> {
    // Every type is offered, since providers name a zip file's in several ways. A browser asks only straight after a tap.
    const picking = getDocumentAsync({ base64: false });
    await run('open', async ({ openBackup, previewRestore }) => {
      const asset = (await picking).assets?.[0];
      if (!asset) return;
      setPicked(asset);
      const backup = await openBackup(pickedInParts(asset));
      setChosen({ backup, plan: previewRestore(currentScope().store, backup) });
    });
  }

  const restore = (bringsBackDeleted: boolean): Promise<void> =>
    run('restore', async ({ previewRestore, restoreBackup }, report) => {
      if (!chosen) return;
      await restoreBackup(currentScope(), chosen.backup, report);
      showSample(false);
      toast(t('backup.restored'));
      if (bringsBackDeleted) {
        await runCommand(bringBackFromBackup, previewRestore(currentScope().store, chosen.backup), {
          questions: readingWording(),
          onRefusal: () => toast(t('backup.notBroughtBack'), { isError: true }),
        });
      }
      setChosen(null);
      onRestored();
    });

  return { work, failure, chosen, save, choose, restore, cancel: () => setChosen(null) };
}
