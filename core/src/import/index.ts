// Not part of the package's main entry, so that the app loads it only with the import screen.
export * from './draft';
export * from './files/open-file';
export type { FigureKind, Series } from './guess/find-series';
export { fitsUnit } from './guess/match-meters';
export { withZones } from './guess/propose-meters';
export * from './import-command';
export * from './preview';
export * from './work';
export type { AddedUpUse } from './read-meter';
export { canRunBackwards } from './new-meter';
