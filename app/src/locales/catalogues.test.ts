import { readdirSync, readFileSync } from 'node:fs';
import { meterTable, standardUnit } from '@meters/core';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from './languages';

const here = (path) => new URL(path, import.meta.url);

const FOLDERS = readdirSync(here('.'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

const readAreas = (language) =>
  Object.fromEntries(
    readdirSync(here(language))
      .filter((file) => file.endsWith('.json'))
      .map((file) => [file.replace('.json', ''), JSON.parse(readFileSync(here(`${language}/${file}`), 'utf8'))]),
  );

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const FORM = /_(zero|one|two|few|many|other)$/;
const COUNT = '{{count, number}}';

/** A value, a reference to another string, or a keyword of a message template. */
const placeholdersIn = (text = '') => text.match(/\{\{.*?\}\}|\$t\(.*?\)|\{.*?\}/g) ?? [];

const without = (some, others) => {
  const known = new Set(others);
  return [...new Set(some)].filter((each) => !known.has(each));
};

const english = new Map(flatten(readAreas('en')));

describe.each(FOLDERS)('%s', (language) => {
  const areas = readAreas(language);
  const strings = new Map(flatten(areas));
  const plurals = new Intl.PluralRules(language);
  const keysWhere = (isWrong) => [...strings].filter(([key, text]) => isWrong(key, text)).map(([key]) => key);

  test('has every key and plural form, and no other', () => {
    const { pluralCategories } = plurals.resolvedOptions();
    const wanted = [...english.keys()].flatMap((key) =>
      /_(one|other)$/.test(key) ? pluralCategories.map((form) => key.replace(FORM, `_${form}`)) : key,
    );
    const filled = keysWhere((_, text) => text.trim() !== '');
    expect({ missing: without(wanted, filled), extra: without(strings.keys(), wanted) }).toEqual({
      missing: [],
      extra: [],
    });
  });

  test('keeps every placeholder, and adds none', () => {
    const faults = [...strings].flatMap(([key, text]) => {
      const general = placeholdersIn(english.get(key.replace(FORM, '_other')));
      // "Its photo" may do without the count only where that form never serves for 21 photos.
      const isParticular = key.endsWith('_zero') || (key.endsWith('_one') && plurals.select(21) !== 'one');
      const needed = isParticular ? placeholdersIn(english.get(key)) : general;
      const allowed = [...general, ...needed, ...(FORM.test(key) ? [COUNT] : [])];
      return [
        ...without(needed, placeholdersIn(text)).map((placeholder) => `${key} lacks ${placeholder}`),
        ...without(placeholdersIn(text), allowed).map((placeholder) => `${key} has an unknown ${placeholder}`),
      ];
    });
    expect(faults).toEqual([]);
  });

  test('leaves counts to the placeholder', () => {
    expect(keysWhere((key, text) => text.includes('{{count}}') || (FORM.test(key) && /\b1\b/.test(text)))).toEqual([]);
  });

  test('spells units so that the app stores and recognises them', () => {
    const { units } = areas.common;
    expect(Object.values(units).map(standardUnit)).toEqual(Object.keys(units));
    expect(meterTable.fields.shape.unit.safeParse(areas.csv.meter.plainUnit).success).toBe(true);
  });

  test('names twelve months', () => {
    expect(areas.payments.monthNames.split(' ')).toHaveLength(12);
  });

  test('has nothing in a prompt that would end its string in a native project', () => {
    expect(keysWhere((key, text) => key.startsWith('native.') && /["\\\n]/.test(text))).toEqual([]);
  });

  test('loads every area but the native one', async () => {
    const { catalogue } = await (LANGUAGES[language]?.load() ?? import(`./${language}/catalogue-${language}.ts`));
    expect({ ...catalogue, native: areas.native }).toEqual(areas);
  });
});

test('English has plural forms wherever a word follows a count', () => {
  const unbending = [...english].filter(
    ([key, text]) => !FORM.test(key) && /\{\{count, number\}\} (?!of )\w/.test(text),
  );
  expect(unbending).toEqual([]);
});
