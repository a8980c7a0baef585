export * from './cached-results';
export * from './edit';
export * from './entry-row';
export * from './parents';
export * from './row-index';
export * from './snapshot';
export * from './view';
