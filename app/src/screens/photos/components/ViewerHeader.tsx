import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { useLiveRegion } from '@/components/feedback/announce';
import { positionLabel } from '@/components/photos/position-label';
import type { Photo } from '@/services/photos/drafts';
import type { Page } from '@/services/photos/pages';
import { PINNED_TEXT } from '@/theme/useRoom';

interface ViewerHeaderProps {
  page: Page;
  among: readonly Photo[];
  /** The page's place among the pages of all the photos and PDFs. */
  index: number;
  count: number;
  onTurn: (index: number) => void;
  onClose: () => void;
}

const ON_BLACK = { color: 'white', className: 'bg-white/15' };

export function ViewerHeader({ page, among, index, count, onTurn, onClose }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { photo, number } = page;
  const position = photo.pageCount
    ? t('photos.pdfPage', { number, count: photo.pageCount })
    : positionLabel(photo, among);
  useLiveRegion(position);
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <IconButton {...ON_BLACK} icon={X} label={t('common.close')} onPress={onClose} />
      <Text
        {...PINNED_TEXT}
        role="heading"
        aria-live="polite"
        className="flex-1 pl-1 text-base font-semibold tabular-nums text-white"
      >
        {position}
      </Text>
      {count > 1 && (
        <>
          <IconButton
            {...ON_BLACK}
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => onTurn(index - 1)}
          />
          <IconButton
            {...ON_BLACK}
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={index === count - 1}
            onPress={() => onTurn(index + 1)}
          />
        </>
      )}
    </View>
  );
}
