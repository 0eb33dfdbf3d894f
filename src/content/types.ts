/** Base name of an illustration in assets/illustrations, listed in week order. */
export type WeekImageKey =
  | 'follicle'
  | 'ovum'
  | 'blastocyst'
  | 'poppy-seed'
  | 'sesame-seed'
  | 'pea'
  | 'blueberry'
  | 'raspberry'
  | 'cherry'
  | 'strawberry'
  | 'fig'
  | 'lime'
  | 'peach'
  | 'lemon'
  | 'pear'
  | 'avocado'
  | 'apple'
  | 'bell-pepper'
  | 'tomato'
  | 'banana'
  | 'carrot'
  | 'papaya'
  | 'mango'
  | 'corn'
  | 'zucchini'
  | 'eggplant'
  | 'cauliflower'
  | 'butternut-squash'
  | 'cabbage'
  | 'celery'
  | 'pineapple'
  | 'cantaloupe'
  | 'oranges'
  | 'beets'
  | 'honeydew'
  | 'tulips'
  | 'leek'
  | 'rhubarb'
  | 'watermelon'
  | 'pumpkin';

/** Population averages for one week. docs/content.md lists the source of each figure. */
export interface WeekSize {
  /** The dimension that `sizeObject` approximates. */
  comparison: 'length' | 'weight';
  /** The indefinite article that precedes `sizeObject`. */
  article: 'a' | 'an';
  lengthCm: number;
  /** Crown-rump through week 19, crown-heel from week 20. */
  lengthBasis: 'crownRump' | 'crownHeel';
  /** 0 means under 1 g. */
  weightG: number;
}

export interface WeekContent {
  /** Completed gestational weeks, 1–40. Week N spans Nw0d to Nw6d. */
  week: number;
  /** The comparison object, or a short title when `size` is null. */
  sizeObject: string;
  imageKey: WeekImageKey;
  /** Null in weeks 1–3. */
  size: WeekSize | null;
  summary: string;
  babyText: string;
  /** Each tip is self-contained, because Home shows one per day. */
  tips: string[];
}
