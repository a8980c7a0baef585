export * from './build-ledger';
export * from './calculation';
export * from './entry';
export * from './fees';
export * from './lookup';
export * from './preview-change';
export * from './pricing';
