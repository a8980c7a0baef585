import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A lying bar. Shares are of the whole width, and `offset` is the share left empty before it. */
export function RowBar({
  parts,
  offset = 0,
}: {
  parts: { share: number; color: string }[];
  offset?: number;
}): ReactElement {
  const shown = parts.filter(({ share }) => share > 0);
  const filled = shown.reduce((total, { share }) => total + share, 0);
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-fill">
      {offset > 0 && <View style={{ flex: offset }} />}
      <View
        className="flex-row gap-px overflow-hidden rounded-full"
        style={{ flex: filled, minWidth: filled > 0 ? 4 : 0 }}
      >
        {shown.map(({ share, color }, index) => (
          <View key={index} style={{ flex: (share / filled) * 100, backgroundColor: color }} />
        ))}
      </View>
      <View style={{ flex: Math.max(0, 1 - offset - filled) }} />
    </View>
  );
}
