import type { Translation } from '../translation';
import auth from './auth.json';
import children from './children.json';
import common from './common.json';
import create from './create.json';
import errors from './errors.json';
import home from './home.json';
import library from './library.json';
import player from './player.json';
import privacy from './privacy.json';
import reader from './reader.json';
import settings from './settings.json';
import store from './store.json';

export const zh = {
  auth,
  children,
  common,
  create,
  errors,
  home,
  library,
  player,
  privacy,
  reader,
  settings,
  store,
} satisfies Translation;
