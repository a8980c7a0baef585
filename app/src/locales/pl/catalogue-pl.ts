import account from './account.json';
import backup from './backup.json';
import bill from './bill.json';
import common from './common.json';
import csv from './csv.json';
import deleted from './deleted.json';
import home from './home.json';
import kinds from './kinds.json';
import mail from './mail.json';
import meters from './meters.json';
import notebook from './notebook.json';
import payments from './payments.json';
import photos from './photos.json';
import readings from './readings.json';
import reminders from './reminders.json';
import send from './send.json';
import settings from './settings.json';
import statistics from './statistics.json';
import suppliers from './suppliers.json';
import sync from './sync.json';
import tariffs from './tariffs.json';
import templates from './templates.json';

export const catalogue = {
  account,
  backup,
  bill,
  common,
  csv,
  deleted,
  home,
  kinds,
  mail,
  meters,
  notebook,
  payments,
  photos,
  readings,
  reminders,
  send,
  settings,
  statistics,
  suppliers,
  sync,
  tariffs,
  templates,
};
