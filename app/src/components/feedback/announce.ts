import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A phone's screen reader does not read a text out for its role alone. A browser's does, and this does nothing there. */
export function announce(text: string): void {
  // Unless it is queued, VoiceOver drops one announcement for the next.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}

/** For the text of a `role="alert"`: reads it out when it appears or changes. */
export function useAlert(text: string | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

/** For the text of an `aria-live` region, which iOS lacks: reads out its changes there. */
export function useLiveRegion(text: string): void {
  const last = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== last.current) announce(text);
    last.current = text;
  }, [text]);
}
