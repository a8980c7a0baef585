export * from './clock-time';
export * from './plan-alerts';
export * from './save-reminder';
