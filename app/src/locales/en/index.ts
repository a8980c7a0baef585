import { account } from './account';
import { backup } from './backup';
import { bill } from './bill';
import { common } from './common';
import { csv } from './csv';
import { deleted } from './deleted';
import { home } from './home';
import { kinds } from './kinds';
import { meters } from './meters';
import { notebook } from './notebook';
import { payments } from './payments';
import { photos } from './photos';
import { readings } from './readings';
import { reminders } from './reminders';
import { send } from './send';
import { settings } from './settings';
import { statistics } from './statistics';
import { sync } from './sync';
import { tariffs } from './tariffs';
import { templates } from './templates';

export const en = {
  account,
  backup,
  bill,
  common,
  csv,
  deleted,
  home,
  kinds,
  meters,
  notebook,
  payments,
  photos,
  readings,
  reminders,
  send,
  settings,
  statistics,
  sync,
  tariffs,
  templates,
};
