import { EARLIEST_DAY } from '@meters/core';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme/usePalette';
import type { MomentInputProps } from './MomentInput.types';

export function MomentInput({ mode, label, value, onChange, latestDay }: MomentInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      {...(mode === 'date' && { min: EARLIEST_DAY, max: latestDay })}
      onChange={(event) => onChange(event.target.value)}
      style={{ colorScheme: usePalette().scheme }}
      className="min-h-12 w-full rounded-field bg-fill px-3 text-base text-foreground"
    />
  );
}
