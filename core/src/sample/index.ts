export * from './sample-home';
