import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment, so that the second half of a double tap misses what the first brought up. */
export function TapShield(): ReactElement | null {
  const [covers, setCovers] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setCovers(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return covers ? <View aria-hidden collapsable={false} className="absolute inset-0" /> : null;
}
