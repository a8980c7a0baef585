export * from './insert-tag';
export * from './keywords';
export * from './ready-to-send';
export * from './recipient';
export * from './render-message';
export * from './sent-status';
export * from './sms-length';
