import type { Logger } from '../config/logger';
import type { Settings } from '../config/settings';
import type { Database } from '../config/tables';
import { AccountFiles } from './account-files';
import { AccountService } from './account.service';
import { AuthService } from './auth.service';
import { Background } from './background';
import { createIdentity } from './identity';
import { LinkService } from './link.service';
import { MailService } from './mail.service';
import { PhotoService } from './photo.service';
import { Registration } from './registration';
import { SupportService } from './support.service';
import { SyncService } from './sync.service';
import { WriteCheck } from './write-check';

export interface Resources {
  settings: Settings;
  db: Database;
  log: Logger;
  secret: string;
  publicUrl: string;
}

export interface Services extends Resources {
  accounts: AccountService;
  auth: AuthService;
  background: Background;
  links: LinkService;
  photos: PhotoService;
  support: SupportService;
  sync: SyncService;
  writeCheck: WriteCheck;
}

export function createServices(resources: Resources): Services {
  const { settings, db, log, secret, publicUrl } = resources;
  const maxBytes = settings.ACCOUNT_STORAGE_MB * 2 ** 20;
  // Images stop short of the limit, so that readings still sync when photos have filled an account.
  const maxBytesForImages = maxBytes * 0.95;
  const background = new Background(log);
  const files = new AccountFiles(settings.DATA_DIR);
  const mail = new MailService(settings, publicUrl, background, log);
  const identity = createIdentity(db, mail.sendLink.bind(mail), secret, publicUrl);
  const links = new LinkService(db, identity, secret);
  return {
    ...resources,
    background,
    links,
    writeCheck: new WriteCheck(db, settings.DATA_DIR),
    accounts: new AccountService(db, files, mail),
    auth: new AuthService(db, identity, new Registration(db, identity, settings.REGISTRATION), links, secret),
    photos: new PhotoService(db, files, maxBytesForImages),
    support: new SupportService(db, files, mail, maxBytesForImages, settings.SUPPORT_EMAIL),
    sync: new SyncService(db, maxBytes),
  };
}

/** Safe to run at any time, and in several processes at once. */
export function runMaintenance({ background, accounts, photos, support }: Services): void {
  background.run('Erasing deleted accounts', accounts.eraseFiles());
  background.run('Purging deleted photos', photos.purge());
  background.run('Mailing support messages', support.deliver());
}
