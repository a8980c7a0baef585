// Not part of the package's main entry, so that the web app loads the zip library only for a backup.
export * from './backup-error';
export * from './backup-file';
export * from './restore';
export type { ByteSource } from './zip-reader';
