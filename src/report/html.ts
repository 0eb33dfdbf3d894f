/** Markup in which every interpolated string has been escaped. */
export interface Html {
  readonly markup: string;
}

/** null and false render nothing, so that `condition && html` can be interpolated. */
export type HtmlValue = Html | string | number | false | null | HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeText(String(value));
}

/** A template tag that escapes every value except the results of other html templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals
      .map((literal, index) => literal + serializeValue(values[index] ?? null))
      .join(''),
  };
}
