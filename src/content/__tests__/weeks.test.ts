import { HOME_NOTES } from 'src/content/homeNotes';
import { getWeekContent, WEEKS } from 'src/content/weeks';

const REASSURANCE_PATTERN =
  /\b(normal(ly)?|harmless|healthy|(don’t|do not|no need to|nothing to) worry|rest assured|(is|are|be) fine)\b/i;
const MOVEMENT_MYTH_PATTERN = /cold drink|out of room|wait until (the )?morning/i;

const sizes = WEEKS.flatMap(({ size }) => size ?? []);
const allTips = WEEKS.flatMap(({ tips }) => tips);
const allTexts = [
  ...WEEKS.flatMap(({ sizeObject, summary, babyText }) => [sizeObject, summary, babyText]),
  ...allTips,
  ...Object.values(HOME_NOTES).flatMap(note => (note ? [note.title, note.text] : [])),
];

function countWords(text: string): number {
  return text.split(/\s+/).length;
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('WEEKS', () => {
  it('lists weeks 1 to 40 in order', () => {
    expect(WEEKS.map(({ week }) => week)).toEqual(createRange(1, 40));
  });

  it.each(['sizeObject', 'imageKey', 'summary'] as const)('has no duplicate %s', field => {
    expect(findDuplicates(WEEKS.map(content => content[field]))).toEqual([]);
  });

  it('has a summary of 1 to 30 characters in every week', () => {
    expect(WEEKS.filter(({ summary }) => summary === '' || summary.length > 30)).toEqual([]);
  });

  it('ends no summary with a period', () => {
    expect(WEEKS.filter(({ summary }) => summary.endsWith('.'))).toEqual([]);
  });

  it('has a babyText of 50 to 90 words in every week', () => {
    const invalidWeeks = WEEKS.filter(
      ({ babyText }) => countWords(babyText) < 50 || countWords(babyText) > 90,
    );

    expect(invalidWeeks).toEqual([]);
  });

  it('has 3 or 4 tips in every week', () => {
    expect(WEEKS.filter(({ tips }) => tips.length < 3 || tips.length > 4)).toEqual([]);
  });

  it('limits each tip to 160 characters', () => {
    expect(allTips.filter(tip => tip.length > 160)).toEqual([]);
  });

  it('has no duplicate tip', () => {
    expect(findDuplicates(allTips)).toEqual([]);
  });

  it.each([1, 2, 3])('limits the title of week %i to 18 characters', week => {
    expect(getWeekContent(week).sizeObject.length).toBeLessThanOrEqual(18);
  });
});

describe('week sizes', () => {
  it('are null in weeks 1 to 3 only', () => {
    expect(WEEKS.filter(({ size }) => size === null).map(({ week }) => week)).toEqual([1, 2, 3]);
  });

  it.each(['lengthCm', 'weightG'] as const)('never decrease in %s', field => {
    const values = sizes.map(size => size[field]);

    expect(values).toEqual([...values].sort((a, b) => a - b));
  });

  it('have a positive length', () => {
    expect(sizes.filter(({ lengthCm }) => lengthCm <= 0)).toEqual([]);
  });

  it('switch to crown-heel length at week 20', () => {
    const crownHeelWeeks = WEEKS.filter(({ size }) => size?.lengthBasis === 'crownHeel');

    expect(crownHeelWeeks.map(({ week }) => week)).toEqual(createRange(20, 40));
  });

  it('use the article "an" exactly when sizeObject starts with a vowel', () => {
    const expectedWeeks = WEEKS.filter(
      ({ size, sizeObject }) => size && /^[AEIOU]/.test(sizeObject),
    );

    expect(WEEKS.filter(({ size }) => size?.article === 'an')).toEqual(expectedWeeks);
  });
});

describe('HOME_NOTES', () => {
  it.each([0, 41, 42])('has a text of 25 to 45 words for week %i', week => {
    const wordCount = countWords(HOME_NOTES[week]?.text ?? '');

    expect(wordCount).toBeGreaterThanOrEqual(25);
    expect(wordCount).toBeLessThanOrEqual(45);
  });
});

describe('guide text', () => {
  it('contains no reassuring phrase', () => {
    expect(allTexts.filter(text => REASSURANCE_PATTERN.test(text))).toEqual([]);
  });

  it('contains no fetal movement myth', () => {
    expect(allTexts.filter(text => MOVEMENT_MYTH_PATTERN.test(text))).toEqual([]);
  });

  it('contains no straight quote or em dash', () => {
    expect(allTexts.filter(text => /['"—]/.test(text))).toEqual([]);
  });

  it('has no duplicate sentence', () => {
    const sentences = allTexts.flatMap(text => text.split(/(?<=[.?]) /));

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe('getWeekContent', () => {
  it.each([1, 20, 40])('returns the content of week %i', week => {
    expect(getWeekContent(week).week).toBe(week);
  });

  it.each([0, 41, 1.5, NaN])('throws a RangeError for week %p', week => {
    expect(() => getWeekContent(week)).toThrow(RangeError);
  });
});
