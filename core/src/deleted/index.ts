export * from './commands';
export * from './deletions';
