import type { Language } from '@lintel/domain';

import { access } from './strings/access';
import { activity } from './strings/activity';
import { auth } from './strings/auth';
import { checkIn } from './strings/checkIn';
import { checkInDraft } from './strings/checkInDraft';
import { common } from './strings/common';
import { communities } from './strings/communities';
import { credentials } from './strings/credentials';
import { dashboard } from './strings/dashboard';
import { edits } from './strings/edits';
import { errors } from './strings/errors';
import { formats } from './strings/formats';
import { ledger } from './strings/ledger';
import { moveOut } from './strings/moveOut';
import { notifications } from './strings/notifications';
import { repairs } from './strings/repairs';
import { rooms } from './strings/rooms';
import { search } from './strings/search';
import { settings } from './strings/settings';
import { staff } from './strings/staff';
import { sync } from './strings/sync';
import { tenants } from './strings/tenants';
import { validation } from './strings/validation';

export function buildTranslation(language: Language) {
  return {
    access: access[language],
    activity: activity[language],
    auth: auth[language],
    checkIn: checkIn[language],
    checkInDraft: checkInDraft[language],
    common: common[language],
    communities: communities[language],
    credentials: credentials[language],
    dashboard: dashboard[language],
    edits: edits[language],
    errors: errors[language],
    formats: formats[language],
    ledger: ledger[language],
    moveOut: moveOut[language],
    notifications: notifications[language],
    repairs: repairs[language],
    rooms: rooms[language],
    search: search[language],
    settings: settings[language],
    staff: staff[language],
    sync: sync[language],
    tenants: tenants[language],
    validation: validation[language],
  };
}
