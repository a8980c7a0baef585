import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PALETTES } from './palette';

const css = readFileSync(new URL('global.css', import.meta.url), 'utf8');

test.each(['light', 'dark'])('the %s palette equals the style sheet', (name) => {
  const block = css.split(`@variant ${name} {`)[1].split('}')[0];
  const colours = Object.entries(PALETTES[name]).filter(([, value]) => /^#/.test(value));
  expect(colours.length).toBeGreaterThan(10);
  for (const [key, value] of colours) expect(block).toContain(`--${key.replace('Text', '-text')}: ${value};`);
});
