import { isRefusal, parseCsvTable, refuseFile, type CsvRefusal, type CsvTable } from '@meters/core';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { logError } from '@/lib/error-log';
import { nextPaint } from '@/lib/next-paint';
import { readPickedText, releasePicked } from '@/lib/picked-file';

export type FileProblem = CsvRefusal | { cause: 'unreadable' };

interface FilePicking {
  isReading: boolean;
  /** Why the file that was picked last could not be opened. */
  problem: FileProblem | null;
  pick: () => Promise<void>;
}

async function readTable(asset: DocumentPickerAsset): Promise<CsvTable | CsvRefusal> {
  try {
    await nextPaint();
    return refuseFile(asset.name, asset.size ?? 0) ?? parseCsvTable(await readPickedText(asset));
  } finally {
    releasePicked(asset);
  }
}

export function useCsvFile(onOpened: (name: string, table: CsvTable) => void): FilePicking {
  const [isReading, setReading] = useState(false);
  const [problem, setProblem] = useState<FileProblem | null>(null);

  async function pick(): Promise<void> {
    try {
      // Every type is offered: providers give a CSV file half a dozen, and a spreadsheet deserves its own message.
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset) return;
      setReading(true);
      const table = await readTable(asset);
      setProblem(isRefusal(table) ? table : null);
      if (!isRefusal(table)) onOpened(asset.name, table);
    } catch (error) {
      logError('read a spreadsheet', error);
      setProblem({ cause: 'unreadable' });
    } finally {
      setReading(false);
    }
  }

  return { isReading, problem, pick };
}
