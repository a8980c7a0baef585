import { useEffect, useRef, type ReactElement } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { FullPhoto, MAX_ZOOM, type PhotoPagerProps } from './FullPhoto';

/** Swipe, pinch and double-tap. A swipe down closes it. */
export function PhotoPager({ photos, index, frame, onTurn, onTap, onClose }: PhotoPagerProps): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  useEffect(() => gallery.current?.setIndex(index), [index]);
  return (
    <Gallery
      key={photos.length}
      ref={gallery}
      data={photos}
      initialIndex={index}
      keyExtractor={({ id }) => id}
      renderItem={(photo) => <FullPhoto photo={photo} frame={frame} />}
      maxScale={MAX_ZOOM}
      windowSize={3}
      gap={16}
      tapOnEdgeToItem={false}
      onTap={onTap}
      onIndexChange={onTurn}
      onSwipe={(direction) => direction === 'down' && gallery.current?.getState().scale === 1 && onClose()}
    />
  );
}
