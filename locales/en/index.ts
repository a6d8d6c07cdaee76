import { about } from './about';
import { common } from './common';
import { desk } from './desk';
import { home } from './home';
import { payForm } from './payForm';
import { records } from './records';
import { settings } from './settings';
import { storage } from './storage';

export const en = {
  ...about,
  ...common,
  ...desk,
  ...home,
  ...payForm,
  ...records,
  ...settings,
  ...storage,
};

type Shape<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Shape<Strings[Key]>;
};

export type Strings = Shape<typeof en>;
