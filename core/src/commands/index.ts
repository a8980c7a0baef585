export * from './command';
export * from './effects';
export * from './run-command';
