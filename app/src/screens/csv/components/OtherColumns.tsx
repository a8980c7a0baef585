import { unusedSeries, withMeterFor, type ImportDraft, type ImportHome } from '@meters/core/src/import';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { seriesName } from '../import-text';

interface OtherColumnsProps {
  draft: ImportDraft;
  home: ImportHome;
  onChange: (draft: ImportDraft) => void;
}

export function OtherColumns({ draft, home, onChange }: OtherColumnsProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const unused = unusedSeries(draft);
  return (
    <>
      {unused.length > 0 && (
        <ListSection>
          <ListRow
            icon={Plus}
            title={t('csv.columns.add')}
            description={t('csv.columns.unused', { count: unused.length })}
            onPress={() => setOpen(true)}
          />
        </ListSection>
      )}
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('csv.columns.add')}
        subtitle={t('csv.columns.addHint')}
      >
        <ListSection className="bg-fill">
          {unused.map((series, index) => (
            <ListRow
              key={index}
              title={seriesName(series)}
              description={series.examples.join(' · ')}
              onPress={() => {
                setOpen(false);
                onChange(withMeterFor(draft, series, home));
              }}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
