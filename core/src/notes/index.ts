export * from './note-list';
