export * from './accounts';
export * from './errors';
export * from './files';
export * from './limits';
export * from './links';
export * from './sync';
