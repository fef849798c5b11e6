/** HTML that is safe to insert as it is. */
export interface Markup {
  html: string;
}

type MarkupValue = string | number | Markup | null | false | MarkupValue[];

function renderValue(value: MarkupValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value other than `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}
