const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type MarkupValue = string | number | Markup | Markup[];

function serializeValue(value: MarkupValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "object") return value.source;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
