import { backup } from './backup';
import { capture } from './capture';
import { common } from './common';
import { countdown } from './countdown';
import { form } from './form';
import { home } from './home';
import { location } from './location';
import { pickup } from './pickup';
import { place } from './place';
import { profile } from './profile';
import { reminder } from './reminder';
import { review } from './review';
import { schedule } from './schedule';
import { search } from './search';
import { storage } from './storage';
import { voice } from './voice';

export const en = {
  backup,
  capture,
  common,
  countdown,
  form,
  home,
  location,
  pickup,
  place,
  profile,
  reminder,
  review,
  schedule,
  search,
  storage,
  voice,
};
