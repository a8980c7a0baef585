import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastBar } from '@/components/feedback/ToastBar';
import type { ScreenProps } from '@/navigation/routes';
import { pagesOf } from '@/services/photos/pages';
import { PhotoPager } from './components/PhotoPager';
import { ViewerFooter } from './components/ViewerFooter';
import { ViewerHeader } from './components/ViewerHeader';
import { deletePhoto, useViewedPhotos, type ViewedPhoto } from './useViewedPhotos';

/** The second half of a double tap on Delete must reach neither the next photo nor the screen under the viewer. */
const DOUBLE_TAP_MS = 500;

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { startId, photoIds = [startId], draftKey } = route.params;
  const photos = useViewedPhotos(photoIds);
  const pages = useMemo(() => photos.flatMap(pagesOf), [photos]);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ width, height: height / 2 });
  const [showsControls, setShowsControls] = useState(true);
  const [wantedIndex, setIndex] = useState(() => pages.findIndex(({ photo }) => photo.id === startId));
  const index = Math.max(0, Math.min(wantedIndex, pages.length - 1));
  const page = pages[index];
  const isEmpty = page === undefined;
  const busyUntil = useRef(0);
  const close = (): void => navigation.goBack();

  useEffect(() => {
    if (!isEmpty) return;
    const timer = setTimeout(() => navigation.goBack(), Math.max(0, busyUntil.current - Date.now()));
    return () => clearTimeout(timer);
  }, [isEmpty, navigation]);

  function deleteOnce(photo: ViewedPhoto): void {
    if (Date.now() < busyUntil.current) return;
    busyUntil.current = Date.now() + DOUBLE_TAP_MS;
    setIndex(pages.findIndex((shown) => shown.photo === photo));
    deletePhoto(photo, draftKey);
  }

  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      {page && (
        <>
          {showsControls && (
            <ViewerHeader
              page={page}
              among={photos}
              index={index}
              count={pages.length}
              onTurn={setIndex}
              onClose={close}
            />
          )}
          <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
            <PhotoPager
              pages={pages}
              index={index}
              frame={frame}
              onTurn={setIndex}
              onTap={() => setShowsControls(!showsControls)}
              onClose={close}
            />
          </View>
          <ToastBar className="bg-black" />
          {showsControls && <ViewerFooter photo={page.photo} onDelete={deleteOnce} />}
        </>
      )}
    </View>
  );
}
