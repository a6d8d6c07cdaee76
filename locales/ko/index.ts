import type { Strings } from '@/locales/en';

import { about } from './about';
import { common } from './common';
import { desk } from './desk';
import { home } from './home';
import { leaving } from './leaving';
import { payForm } from './payForm';
import { records } from './records';
import { settings } from './settings';
import { storage } from './storage';
import { workday } from './workday';

export const ko: Strings = {
  ...about,
  ...common,
  ...desk,
  ...home,
  ...leaving,
  ...payForm,
  ...records,
  ...settings,
  ...storage,
  ...workday,
};
