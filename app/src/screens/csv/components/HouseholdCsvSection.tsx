import type { Household } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const HouseholdCsvSection: (props: { household: Household }) => ReactElement | null = () => null;
