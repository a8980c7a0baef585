export * from './changes';
export * from './lift';
export * from './merge';
