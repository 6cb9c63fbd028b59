import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. */
export interface Markup {
  html: string;
}

type MarkupValue = string | number | Markup | null | undefined | false | MarkupValue[];

/** A template tag that escapes every interpolated string. Null, undefined and false are omitted. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: strings.map((string, index) => string + serializeValue(values[index])).join('') };
}

function serializeValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.html : escapeHtml(String(value));
}
