import { newestEntryFirst, readingsLeftOut, type Span, type Subject } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useCounting } from '../hooks/useSubject';
import { spanName } from '../text';
import { PAGE_OF_READINGS, ReadingList } from './ReadingList';

interface LeftOutNoteProps {
  subject: Subject;
  span: Span;
  /** The span then goes unnamed. */
  isAllYears?: boolean;
  /** Set inside a sheet, which then lists the readings itself and closes as one opens. */
  onLeave?: () => void;
}

/** Says how many readings a figure leaves out, and leads to them. */
export function LeftOutNote({ subject, span, isAllYears, onLeave }: LeftOutNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [limit, setLimit] = useState(PAGE_OF_READINGS);
  const leftOut = readingsLeftOut(subject, span, useCounting(subject));
  const count = leftOut.length;
  if (count === 0) return null;

  const close = (): void => setOpen(false);
  const title = isAllYears
    ? t('statistics.leftOut.ofAllYears', { count })
    : t('statistics.leftOut.title', { count, period: spanName(span) });
  const readings = leftOut
    .sort(newestEntryFirst)
    .slice(0, limit)
    .map((reading) => ({ ...reading, note: t(`statistics.leftOut.${reading.status}`) }));
  const list = { readings, count, onMore: () => setLimit(limit + PAGE_OF_READINGS) };
  if (onLeave) return <ReadingList {...list} title={title} onLeave={onLeave} />;
  return (
    <>
      <Notice
        kind="warning"
        text={title}
        actions={[{ label: t('statistics.leftOut.show', { count }), onPress: () => setOpen(true) }]}
      />
      <Sheet open={open} onClose={close} title={title}>
        <ReadingList {...list} onLeave={close} />
      </Sheet>
    </>
  );
}
