import type { Strings } from '@/locales/en';

import { about } from './about';
import { common } from './common';
import { desk } from './desk';
import { home } from './home';
import { payForm } from './payForm';
import { records } from './records';
import { settings } from './settings';
import { storage } from './storage';

export const ko: Strings = {
  ...about,
  ...common,
  ...desk,
  ...home,
  ...payForm,
  ...records,
  ...settings,
  ...storage,
};
