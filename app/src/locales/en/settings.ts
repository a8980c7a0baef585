export const settings = {
  title: 'Settings',
  general: 'General',
  currency: 'Currency',
  searchCurrency: 'Search all currencies',
  currencyNote: 'Amounts keep their numbers: nothing is converted.',
  noCurrency: 'No currency matches. Try its code, such as EUR.',
  version: 'Household Meter Reading {{version}}',
  setAside: {
    title_one: '1 stored record could not be read',
    title_other: '{{count, number}} stored records could not be read',
    text: 'What could not be read is kept apart on this device, unchanged. Everything else works as usual.',
    saveCopy: 'Save a copy',
    copyFailed: 'The copy could not be saved.',
    dismiss: 'Show only in Settings',
  },
} as const;
