import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PINNED_TEXT } from '@/theme/useRoom';
import { IconButton } from './Button';
import { SheetToastBar } from './feedback/ToastBar';
import { useBrowserBack } from './feedback/useBrowserBack';
import { awaitTurn, holdNextSheet } from './sheet-turns';
import { Heading, Muted } from './Text';

interface SheetProps {
  open: boolean;
  /** The sheet wants to close: set `open` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const SHARE_OF_SCREEN = 0.79;

/** A bottom sheet as tall as its content. While it slides away it keeps showing what it last held. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { open, onClose } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheetRef>(null);
  const scroll = useRef<ScrollView>(null);
  const [shown, setShown] = useState<SheetProps | null>(null);
  if (open && shown !== props) setShown(props);
  // Each opening gets a new sheet, since one that is still sliding away cannot be presented.
  const [opening, setOpening] = useState({ open, count: 0 });
  if (opening.open !== open) setOpening({ open, count: opening.count + Number(open) });
  const [presented, setPresented] = useState<number>();

  // A layout effect, so that it runs before another sheet that opens in the same moment asks for its turn.
  useLayoutEffect(() => (!open && sheet.current ? holdNextSheet(sheet.current.dismiss()) : undefined), [open]);
  useEffect(() => (open ? awaitTurn(() => setPresented(opening.count)) : undefined), [open, opening.count]);

  useBrowserBack(open, onClose);

  if (!shown || presented !== opening.count) return null;
  function handleDismissed(): void {
    setShown(null);
    if (open) onClose();
  }
  return (
    <BottomSheet
      key={opening.count}
      ref={sheet}
      // This waits for the screen to arrive, where `present()` would fail on iOS.
      initialDetentIndex={open ? 0 : -1}
      scrollableRef={scroll}
      onDidDismiss={handleDismissed}
    >
      <BottomSheet.Content aria-label={shown.title} className="px-4">
        <View style={{ maxHeight: height * SHARE_OF_SCREEN }}>
          <View className="mb-4 flex-row items-center gap-3">
            <View className="flex-1">
              <Heading {...PINNED_TEXT} className="text-xl">
                {shown.title}
              </Heading>
              {shown.subtitle ? <Muted {...PINNED_TEXT}>{shown.subtitle}</Muted> : null}
            </View>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            ref={scroll}
            tabIndex={0}
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4"
          >
            {shown.children}
          </ScrollView>
          {open && <SheetToastBar />}
          {shown.footer && <View className="mt-4 gap-2">{shown.footer}</View>}
        </View>
      </BottomSheet.Content>
    </BottomSheet>
  );
}
