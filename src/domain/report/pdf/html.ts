import escapeHtml from 'escape-html';

/** Markup in which all text has been escaped. */
export type Html = { markup: string };

type HtmlValue = string | number | Html | Html[] | null;

function serializeValue(value: HtmlValue): string {
  if (value === null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so that no caller can forget to. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals
      .map((literal, index) => literal + serializeValue(values[index] ?? null))
      .join(''),
  };
}
