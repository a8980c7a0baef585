export * from './day';
export * from './decimal';
export * from './derived-id';
export * from './search-text';
export * from './sorted';
export * from './typed-number';
