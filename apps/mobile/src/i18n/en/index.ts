import { account } from './account';
import { calendar } from './calendar';
import { coaching } from './coaching';
import { common } from './common';
import { companions } from './companions';
import { exercises } from './exercises';
import { gym } from './gym';
import { files } from './files';
import { lifting } from './lifting';
import { onboarding } from './onboarding';
import { paces } from './paces';
import { paywall } from './paywall';
import { plans } from './plans';
import { programs } from './programs';
import { recovery } from './recovery';
import { recoveryOffers } from './recoveryOffers';
import { runLog } from './runLog';
import { running } from './running';
import { settings } from './settings';
import { today } from './today';
import { week } from './week';

export const en = {
  account,
  calendar,
  coaching,
  common,
  companions,
  exercises,
  gym,
  files,
  lifting,
  onboarding,
  paces,
  paywall,
  plans,
  programs,
  recovery,
  recoveryOffers,
  runLog,
  running,
  settings,
  today,
  week,
};
