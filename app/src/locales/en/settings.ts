export const settings = {
  title: 'Settings',
  general: 'General',
  language: {
    title: 'Language',
    ofDevice: 'Same as the device',
    notLoaded: 'This language has not been downloaded yet. Go online and choose it again.',
  },
  currency: 'Currency',
  searchCurrency: 'Search all currencies',
  currencyNote: 'Amounts keep their numbers: nothing is converted.',
  noCurrency: 'No currency matches. Try its code, such as EUR.',
  version: 'Household Meter Reading {{version}}',
  install: {
    title: 'Install the app',
    gain: 'Open it from its own icon, also with no network',
    needsHttps: 'This address needs https first',
    steps: {
      apple:
        'Tap Share in the browser, then “Add to Home Screen”. On a Mac, choose “Add to Dock”. Open it once while you are online.',
      menu: 'Open the browser’s menu and choose “Install app” or “Add to Home screen”. If it has neither, bookmark this page: it opens with no network too.',
      insecure:
        'At an address that starts with http://, a browser cannot install the app or open it with no network. Ask whoever runs the server for an https:// address, and install it from there.',
    },
    backUpFirst:
      'The installed app starts empty, and this browser holds the only copy of your data. Save a backup here first, then restore it there.',
    signInThere: 'The installed app starts empty. Let this browser finish syncing, then sign in there.',
  },
  update: { ready: 'A new version of the app is ready.', now: 'Update now' },
  notLoaded: {
    loading: 'Loading',
    title: 'This screen has not loaded yet',
    text: 'Check the connection and try again, or reload the page. What you saved is safe on this device.',
  },
  setAside: {
    title_one: '1 stored record could not be read',
    title_other: '{{count, number}} stored records could not be read',
    text: 'What could not be read is kept apart on this device, unchanged. Everything else works as usual.',
    saveCopy: 'Save a copy',
    copyFailed: 'The copy could not be saved.',
    dismiss: 'Show only in Settings',
  },
} as const;
