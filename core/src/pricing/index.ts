export * from './calculation';
export * from './charge';
export * from './fees';
export * from './lines';
export { convertsUnit } from './price-stretch';
export { defaultZones, type PricedMeter } from './stretch';
export * from './tariff-problem';
export * from './try-bill';
export { tariffOn, versionBefore, versionOn, type PriceList, type UseInterval } from './versions';
