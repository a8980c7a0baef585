import { expo } from '../../app.json';

export const APP_VERSION: string = expo.version;
