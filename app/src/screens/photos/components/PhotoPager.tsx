import { useEffect, useRef, type ReactElement } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { FullPhoto, MAX_ZOOM, type PhotoPagerProps } from './FullPhoto';

/** Swipe, pinch and double-tap. A swipe down closes it. */
export function PhotoPager({ pages, index, frame, onTurn, onTap, onClose }: PhotoPagerProps): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  useEffect(() => gallery.current?.setIndex(index), [index]);
  return (
    <Gallery
      key={pages.length}
      ref={gallery}
      data={pages}
      initialIndex={index}
      keyExtractor={({ key }) => key}
      renderItem={(page) => <FullPhoto page={page} frame={frame} />}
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
