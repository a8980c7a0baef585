import { expect, it } from 'vitest';
import { safeFileName } from './shared-file';

it.each([
  ['Flat 3/4: water?.pdf', 'Flat 3 4 water.pdf'],
  ['../../Вода #2.csv', 'Вода 2.csv'],
  ['///.jpg', 'file.jpg'],
  [`${'🏠'.repeat(80)}.pdf`, `${'🏠'.repeat(60)}.pdf`],
])('names a file for %s', (typed, name) => {
  expect(safeFileName(typed)).toBe(name);
});
