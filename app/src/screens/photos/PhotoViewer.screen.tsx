import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastBar } from '@/components/feedback/ToastBar';
import type { ScreenProps } from '@/navigation/routes';
import { PhotoPager } from './components/PhotoPager';
import { ViewerFooter } from './components/ViewerFooter';
import { ViewerHeader } from './components/ViewerHeader';
import { useViewedPhotos } from './useViewedPhotos';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { startId, photoIds = [startId] } = route.params;
  const photos = useViewedPhotos(photoIds);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ width, height: height / 2 });
  const [showsControls, setShowsControls] = useState(true);
  const [wantedIndex, setIndex] = useState(() => photos.findIndex(({ id }) => id === startId));
  const index = Math.max(0, Math.min(wantedIndex, photos.length - 1));
  const photo = photos[index];
  const isEmpty = photo === undefined;
  const close = (): void => navigation.goBack();

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      {photo && (
        <>
          {showsControls && <ViewerHeader index={index} count={photos.length} onTurn={setIndex} onClose={close} />}
          <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
            <PhotoPager
              photos={photos}
              index={index}
              frame={frame}
              onTurn={setIndex}
              onTap={() => setShowsControls(!showsControls)}
              onClose={close}
            />
          </View>
          <ToastBar className="bg-black" />
          {showsControls && <ViewerFooter photo={photo} />}
        </>
      )}
    </View>
  );
}
