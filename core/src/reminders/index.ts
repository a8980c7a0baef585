export * from './clock-time';
export * from './plan-alerts';
