import type { Day } from '@meters/core';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `hh:mm`. A browser gives an empty text while one is half typed. */
  value: string;
  onChange: (value: string) => void;
  latestDay: Day;
}
