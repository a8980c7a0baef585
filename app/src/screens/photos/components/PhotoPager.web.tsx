import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { useOpenQuestions } from '@/components/feedback/ask';
import type { Page } from '@/services/photos/pages';
import { FullPhoto, MAX_ZOOM, type PhotoPagerProps } from './FullPhoto';

const WHEEL_PIXELS_PER_DOUBLING = 250;

/** Adds arrows, Escape and the wheel to the gestures. The library's gallery cannot be zoomed from outside. */
export function PhotoPager({ pages, index, frame, onTurn, onTap, onClose }: PhotoPagerProps): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const page = pages[index] as Page;
  const turnBy = (step: number): void => void (pages[index + step] && onTurn(index + step));

  const handleKey = useEffectEvent(({ key }: KeyboardEvent) => {
    if (useOpenQuestions.getState().questions.length > 0) return;
    if (key === 'ArrowLeft') turnBy(-1);
    if (key === 'ArrowRight') turnBy(1);
    if (key === 'Escape') onClose();
  });

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    if (!zoom.current) return;
    event.preventDefault();
    const { scale, translateX, translateY } = zoom.current.getState();
    const next = Math.min(MAX_ZOOM, Math.max(1, scale * 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)));
    const growth = next / scale;
    zoom.current.setTransformState(
      { scale: next, translateX: translateX * growth, translateY: translateY * growth },
      false,
    );
  });

  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    addEventListener('keydown', (event) => handleKey(event), { signal });
    addEventListener('wheel', (event) => handleWheel(event), { signal, passive: false });
    return () => listening.abort();
  }, []);

  return (
    <ResumableZoom
      key={`${page.key}/${page.photo.rotation}`}
      ref={zoom}
      extendGestures
      maxScale={MAX_ZOOM}
      onTap={onTap}
      onSwipe={(direction) => turnBy({ left: 1, right: -1, up: 0, down: 0 }[direction])}
    >
      <FullPhoto page={page} frame={frame} />
    </ResumableZoom>
  );
}
