export * from './account';
export * from './check-bill';
export { linesIn, measuredIn, pricedSlice, readingsAround, yearCut, type MeterPeriod } from './cut';
export * from './dues';
export * from './explain-bill';
export * from './instalments';
export * from './outlook';
export * from './years';
