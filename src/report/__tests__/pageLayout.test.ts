import { getPaperSize } from '../pageLayout';

test.each(['en-US', 'fr-CA', 'zh-Hans-US', 'en-US-u-ca-buddhist'])(
  '%s prints on Letter',
  locale => {
    expect(getPaperSize(locale)).toEqual({ width: 612, height: 792 });
  },
);

test.each(['en-GB', 'ca-ES', 'de'])('%s prints on A4', locale => {
  expect(getPaperSize(locale)).toEqual({ width: 595, height: 842 });
});
