import apple from 'assets/illustrations/apple.webp';
import avocado from 'assets/illustrations/avocado.webp';
import banana from 'assets/illustrations/banana.webp';
import beets from 'assets/illustrations/beets.webp';
import bellPepper from 'assets/illustrations/bell-pepper.webp';
import blastocyst from 'assets/illustrations/blastocyst.webp';
import blueberry from 'assets/illustrations/blueberry.webp';
import butternutSquash from 'assets/illustrations/butternut-squash.webp';
import cabbage from 'assets/illustrations/cabbage.webp';
import cantaloupe from 'assets/illustrations/cantaloupe.webp';
import carrot from 'assets/illustrations/carrot.webp';
import cauliflower from 'assets/illustrations/cauliflower.webp';
import celery from 'assets/illustrations/celery.webp';
import cherry from 'assets/illustrations/cherry.webp';
import corn from 'assets/illustrations/corn.webp';
import eggplant from 'assets/illustrations/eggplant.webp';
import fig from 'assets/illustrations/fig.webp';
import follicle from 'assets/illustrations/follicle.webp';
import honeydew from 'assets/illustrations/honeydew.webp';
import leek from 'assets/illustrations/leek.webp';
import lemon from 'assets/illustrations/lemon.webp';
import lime from 'assets/illustrations/lime.webp';
import mango from 'assets/illustrations/mango.webp';
import oranges from 'assets/illustrations/oranges.webp';
import ovum from 'assets/illustrations/ovum.webp';
import papaya from 'assets/illustrations/papaya.webp';
import pea from 'assets/illustrations/pea.webp';
import peach from 'assets/illustrations/peach.webp';
import pear from 'assets/illustrations/pear.webp';
import pineapple from 'assets/illustrations/pineapple.webp';
import poppySeed from 'assets/illustrations/poppy-seed.webp';
import pumpkin from 'assets/illustrations/pumpkin.webp';
import raspberry from 'assets/illustrations/raspberry.webp';
import rhubarb from 'assets/illustrations/rhubarb.webp';
import sesameSeed from 'assets/illustrations/sesame-seed.webp';
import strawberry from 'assets/illustrations/strawberry.webp';
import tomato from 'assets/illustrations/tomato.webp';
import tulips from 'assets/illustrations/tulips.webp';
import watermelon from 'assets/illustrations/watermelon.webp';
import zucchini from 'assets/illustrations/zucchini.webp';
import type { Tone } from 'src/theme/colors';

import type { WeekImageKey } from './types';

/** tone is a background that contrasts with the drawing and differs from the adjacent weeks. */
export const WEEK_IMAGES: Record<WeekImageKey, { source: number; tone: Tone }> = {
  follicle: { source: follicle, tone: 'secondary' },
  ovum: { source: ovum, tone: 'tertiary' },
  blastocyst: { source: blastocyst, tone: 'warning' },
  'poppy-seed': { source: poppySeed, tone: 'tertiary' },
  'sesame-seed': { source: sesameSeed, tone: 'secondary' },
  pea: { source: pea, tone: 'primary' },
  blueberry: { source: blueberry, tone: 'warning' },
  raspberry: { source: raspberry, tone: 'tertiary' },
  cherry: { source: cherry, tone: 'secondary' },
  strawberry: { source: strawberry, tone: 'tertiary' },
  fig: { source: fig, tone: 'warning' },
  lime: { source: lime, tone: 'primary' },
  peach: { source: peach, tone: 'tertiary' },
  lemon: { source: lemon, tone: 'secondary' },
  pear: { source: pear, tone: 'primary' },
  avocado: { source: avocado, tone: 'warning' },
  apple: { source: apple, tone: 'tertiary' },
  'bell-pepper': { source: bellPepper, tone: 'secondary' },
  tomato: { source: tomato, tone: 'warning' },
  banana: { source: banana, tone: 'primary' },
  carrot: { source: carrot, tone: 'tertiary' },
  papaya: { source: papaya, tone: 'secondary' },
  mango: { source: mango, tone: 'warning' },
  corn: { source: corn, tone: 'tertiary' },
  zucchini: { source: zucchini, tone: 'secondary' },
  eggplant: { source: eggplant, tone: 'warning' },
  cauliflower: { source: cauliflower, tone: 'primary' },
  'butternut-squash': { source: butternutSquash, tone: 'tertiary' },
  cabbage: { source: cabbage, tone: 'secondary' },
  celery: { source: celery, tone: 'warning' },
  pineapple: { source: pineapple, tone: 'primary' },
  cantaloupe: { source: cantaloupe, tone: 'secondary' },
  oranges: { source: oranges, tone: 'tertiary' },
  beets: { source: beets, tone: 'warning' },
  honeydew: { source: honeydew, tone: 'primary' },
  tulips: { source: tulips, tone: 'tertiary' },
  leek: { source: leek, tone: 'secondary' },
  rhubarb: { source: rhubarb, tone: 'warning' },
  watermelon: { source: watermelon, tone: 'primary' },
  pumpkin: { source: pumpkin, tone: 'tertiary' },
};
