export * from './balance';
export * from './edits';
export * from './filter';
export * from './listing';
export * from './photos';
export * from './share-edit';
