import ask from './ask.json';
import auth from './auth.json';
import common from './common.json';
import composer from './composer.json';
import errors from './errors.json';
import feed from './feed.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import photos from './photos.json';
import profile from './profile.json';
import settings from './settings.json';
import subjects from './subjects.json';
import thread from './thread.json';
import titles from './titles.json';
import weekly from './weekly.json';

export const ko = {
  ask,
  auth,
  common,
  composer,
  errors,
  feed,
  moderation,
  notifications,
  photos,
  profile,
  settings,
  subjects,
  thread,
  titles,
  weekly,
};
