export * from './command';
export * from './effects';
export * from './households';
export * from './meters';
export * from './run-command';
export * from './tariffs';
