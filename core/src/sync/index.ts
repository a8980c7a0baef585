export * from './changes';
export * from './lift';
export * from './history-mark';
export * from './merge';
export * from './own-currency';
export * from './text-races';
