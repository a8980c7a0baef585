export * from './balance';
export * from './doubles';
export * from './filter';
export * from './keep-payments';
export * from './listing';
export * from './photos';
export * from './share-edit';
export * from './share-out';
export { byReadingDate, statedSum, type Standing } from './standing';
