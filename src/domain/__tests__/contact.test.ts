import * as fc from 'fast-check';

import { contactSchema, getDialableNumber } from 'src/domain/contact';

describe('getDialableNumber', () => {
  it.each([
    ['555.010.0199', '5550100199'],
    ['(555) 010-0199', '5550100199'],
    ['+1 (555) 010-0199', '+15550100199'],
    ['(020) 7946 0000', '02079460000'],
    ['030/901820', '030901820'],
    ['+49 6221/123456', '+496221123456'],
    ['111', '111'],
  ])('dials the typed number %s as %s', (text, expected) => {
    expect(getDialableNumber(text)).toBe(expected);
  });

  it.each([
    ['direction marks', '\u202A555 010 0199\u202C'],
    ['no-break spaces and hyphens', '555\u00A0010\u20110199'],
    ['en dashes', '555–010–0199'],
    ['full-width digits', '５５５－０１０－０１９９'],
    ['a trailing line break', '555 010 0199\n'],
    ['a link scheme', 'tel:555-010-0199'],
    ['the label "Tel."', 'Tel. 555 010 0199'],
    ['the label "Telephone:"', 'Telephone: 555 010 0199'],
    ['the label "Labor ward:"', 'Labor ward: 555 010 0199'],
  ])('dials a number pasted with %s', (_, text) => {
    expect(getDialableNumber(text)).toBe('5550100199');
  });

  it.each([
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['(+44) (0) 20 7946 0000', '+442079460000'],
    ['+44 (020) 7946 0000', '+442079460000'],
    ['+44 020 7946 0000', '+442079460000'],
    ['0044 (0)20 7946 0000', '00442079460000'],
    ['+49 (0)30/901820', '+4930901820'],
  ])('omits the trunk prefix of %s', (text, expected) => {
    expect(getDialableNumber(text)).toBe(expected);
  });

  it.each(['+39 06 1234 5678', '+39 (06) 1234 5678', '+39 (0)6 1234 5678'])(
    'keeps the leading zero of the Italian number %s',
    text => {
      expect(getDialableNumber(text)).toBe('+390612345678');
    },
  );

  it.each([' x12', ' ext. 12', ', Ext 12', ' (extension 12)', ' #12', ',12', ';12', ';ext=12'])(
    'dials the extension "%s" after a pause',
    extension => {
      expect(getDialableNumber(`555-010-0199${extension}`)).toBe('5550100199,12');
    },
  );

  it.each([
    '',
    'midwife',
    '12',
    '1-800-MIDWIFE',
    '555+0100199',
    '*#06#',
    '555 010 0199 ext.',
    '020, 7946 0000',
  ])('rejects "%s", which is not a dialable number', text => {
    expect(getDialableNumber(text)).toBeNull();
  });

  it.each([
    '555-010-0199 or 555-010-0198',
    '555-010-0199 555-010-0198',
    '555-0100 / 555-0199',
    '020 7946 0000/0001',
    '020 7946 0000/1',
  ])('rejects "%s", which holds two numbers', text => {
    expect(getDialableNumber(text)).toBeNull();
  });

  it('returns only dialable characters for any text around a number', () => {
    const affix = fc.string({ maxLength: 2 });
    fc.assert(
      fc.property(affix, affix, (prefix, suffix) => {
        expect(getDialableNumber(`${prefix}555 0199${suffix}`) ?? '').toMatch(/^\+?[\d,]*$/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('contactSchema', () => {
  it('trims both fields and keeps the spacing within the number', () => {
    expect(contactSchema.parse({ name: ' Ana ', phoneNumber: ' 555 010 0199 ' })).toEqual({
      name: 'Ana',
      phoneNumber: '555 010 0199',
    });
  });
});
