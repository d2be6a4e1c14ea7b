import escapeHtml from 'escape-html';

/** Markup that `html` inserts without escaping. Construct one only from constants, never from users' text. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue =
  Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** A tagged template that escapes every value but an `Html`. Arrays are joined; `false`, `null` and `undefined` are omitted. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new Html(
    strings.map((text, index) => text + renderValue(values[index])).join(''),
  );
}
