import { auth } from './auth';
import { bookings } from './bookings';
import { common } from './common';
import { community } from './community';
import { enquiries } from './enquiries';
import { expense } from './expense';
import { garage } from './garage';
import { inbox } from './inbox';
import { legal } from './legal';
import { log } from './log';
import { maintenance } from './maintenance';
import { notifications } from './notifications';
import { photos } from './photos';
import { questions } from './questions';
import { quotes } from './quotes';
import { reports } from './reports';
import { scan } from './scan';
import { sell } from './sell';
import { settings } from './settings';
import { shops } from './shops';
import { spending } from './spending';
import { thread } from './thread';
import { value } from './value';

export const ko = {
  auth,
  bookings,
  common,
  community,
  enquiries,
  expense,
  garage,
  inbox,
  legal,
  log,
  maintenance,
  notifications,
  photos,
  questions,
  quotes,
  reports,
  scan,
  sell,
  settings,
  shops,
  spending,
  thread,
  value,
};
