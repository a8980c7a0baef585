export * from './day';
export * from './decimal';
export * from './derived-id';
export * from './once-each';
export * from './search-text';
export * from './sorted';
export * from './typed-number';
export * from './units';
