import { SKIP_CAUSES, type SkipCause, type SkippedRow } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Muted } from '@/components/Text';
import { formatNumber } from '@/lib/format';
import { placeName } from '../import-text';

const PAGE = 100;
const NAMED_PLACES = 2;

function CauseRow({ cause, rows }: { cause: SkipCause; rows: readonly SkippedRow[] }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const title = t(`csv.leftOut.causes.${cause}.title`);
  const places = rows.slice(0, NAMED_PLACES).map(placeName).join(' · ') + (rows.length > NAMED_PLACES ? ' …' : '');
  return (
    <>
      <ListRow
        title={title}
        description={places}
        trailing={<Muted>{formatNumber(rows.length)}</Muted>}
        onPress={() => setShown(PAGE)}
      />
      <Sheet
        open={shown > 0}
        onClose={() => setShown(0)}
        title={title}
        subtitle={t(`csv.leftOut.causes.${cause}.text`)}
      >
        {rows.slice(0, shown).map((row) => (
          <View key={placeName(row)} accessible className="flex-row gap-3">
            <Muted className="min-w-20 max-w-1/2">{placeName(row)}</Muted>
            <Muted tone="normal" numberOfLines={3} className="flex-1">
              {row.text}
            </Muted>
          </View>
        ))}
        {shown < rows.length && (
          <Button variant="secondary" label={t('csv.leftOut.more')} onPress={() => setShown(shown + PAGE)} />
        )}
      </Sheet>
    </>
  );
}

export function LeftOutSection({ skipped }: { skipped: readonly SkippedRow[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('csv.leftOut.title', { count: skipped.length })}>
      {SKIP_CAUSES.map((cause) => {
        const rows = skipped.filter((row) => row.cause === cause);
        return rows.length > 0 && <CauseRow key={cause} cause={cause} rows={rows} />;
      })}
    </ListSection>
  );
}
