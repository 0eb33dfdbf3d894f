import { html } from '../html';

test('escapes markup characters in an interpolated string', () => {
  expect(html`${`<b>&"'`}`.markup).toBe('&#60;b&#62;&#38;&#34;&#39;');
});

test('does not escape a nested template again', () => {
  const nested = html`<b>${'&'}</b>`;
  expect(html`<p>${nested}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

test('escapes and concatenates the items of an array', () => {
  expect(html`${['<', html`<br />`, '>']}`.markup).toBe('&#60;<br />&#62;');
});

test('renders nothing for null and false', () => {
  expect(html`${null}${false}`.markup).toBe('');
});

test('renders zero', () => {
  expect(html`${0}`.markup).toBe('0');
});
