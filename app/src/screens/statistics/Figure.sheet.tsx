import { figureOf, readingsBehind, seriesWithData, type Span, type Subject } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/fields/Segmented';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Body, Figure, Muted } from '@/components/Text';
import { FactRow } from './components/FactRow';
import { LeftOutNote } from './components/LeftOutNote';
import { PAGE_OF_READINGS, ReadingList } from './components/ReadingList';
import { useSubject } from './hooks/useSubject';
import { DOT, seriesName, spanName, spanTitle, subjectName } from './text';

export interface Detail {
  subject: Subject;
  span: Span;
  /** Spans to switch between, such as one month of two years. */
  among?: readonly Span[];
  /** Takes the place of the subject's name. */
  name?: string;
}

function FigureDetail({ subject, span, onClose }: Detail & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { counting, format, formatExact } = useSubject(subject);
  const [limit, setLimit] = useState(PAGE_OF_READINGS);
  const figure = figureOf(subject, span, counting);
  const leftOut = <LeftOutNote subject={subject} span={span} onLeave={onClose} />;
  if (!figure) {
    return (
      <>
        <Body>{t(`statistics.nothing.${counting}`)}</Body>
        {leftOut}
      </>
    );
  }

  const withData = seriesWithData(subject, span, counting);
  const { count, newest } = readingsBehind(subject, span, counting, limit);
  const readings = newest.map(({ value, days, ofDays, ...reading }) => ({
    ...reading,
    value: formatExact(value),
    note:
      days === ofDays
        ? t('statistics.detail.allDays', { count: days })
        : t('statistics.detail.someDays', { days, count: ofDays }),
  }));
  return (
    <>
      <View>
        <Figure>{formatExact(figure.total)}</Figure>
        <Muted>
          {[t('statistics.perDay', { value: format(figure.perDay) }), t(`statistics.counting.${counting}.name`)].join(
            DOT,
          )}
        </Muted>
      </View>
      {subject.series.length > 1 && (
        <View className="gap-1.5">
          {subject.series.map((series, index) => (
            <FactRow
              key={index}
              name={seriesName(series)}
              value={withData.has(index) ? formatExact(figure.parts[index] ?? 0n) : t('statistics.noData')}
            />
          ))}
        </View>
      )}
      {figure.partial && <Notice text={t('statistics.detail.partial')} />}
      {figure.estimated && <Notice text={t('statistics.detail.estimated')} />}
      {leftOut}
      <ReadingList
        title={t('statistics.detail.behind', { count })}
        readings={readings}
        count={count}
        onMore={() => setLimit(limit + PAGE_OF_READINGS)}
        onLeave={onClose}
      />
    </>
  );
}

/** Gives a card its sheet of exact figures, and the way to open it. */
export function useFigureSheet(): [sheet: ReactElement, open: (detail: Detail) => void] {
  const { t } = useTranslation();
  const [detail, setDetail] = useState<Detail | null>(null);
  const close = (): void => setDetail(null);
  const sheet = (
    <Sheet
      open={detail !== null}
      onClose={close}
      title={detail ? spanTitle(detail.span) : ''}
      subtitle={detail ? (detail.name ?? subjectName(detail.subject)) : ''}
    >
      {detail?.among && (
        <Segmented
          label={t('statistics.period.label')}
          options={detail.among.map((span) => ({ value: span, label: spanName(span, 'short') }))}
          value={detail.span}
          onChange={(span) => setDetail({ ...detail, span })}
        />
      )}
      {detail && <FigureDetail key={detail.span.from} {...detail} onClose={close} />}
    </Sheet>
  );
  return [sheet, setDetail];
}
