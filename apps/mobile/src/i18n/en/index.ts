import { advisors } from './advisors';
import { attachments } from './attachments';
import { auth } from './auth';
import { car } from './car';
import { common } from './common';
import { credits } from './credits';
import { detail } from './detail';
import { errors } from './errors';
import { huddles } from './huddles';
import { live } from './live';
import { notices } from './notices';
import { settings } from './settings';

export const en = {
  advisors,
  attachments,
  auth,
  car,
  common,
  credits,
  detail,
  errors,
  huddles,
  live,
  notices,
  settings,
};
