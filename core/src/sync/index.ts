export * from './changes';
export * from './merge';
