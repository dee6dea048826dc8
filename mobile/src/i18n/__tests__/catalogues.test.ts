import { catalogues } from "../catalogues";

/** Maps each key, without its plural suffix, to the sorted names of its placeholders. */
function listPlaceholders(node: object | string, path = ""): Record<string, unknown> {
  if (typeof node === "string") {
    const names = [...node.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    return path.endsWith("_one") ? {} : { [path]: [...new Set(names)].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => listPlaceholders(child, `${path}.${key}`)),
  );
}

test.each(["th", "ja", "zh", "fr", "my", "lo"] as const)(
  "%s has every key and placeholder of English",
  (language) => {
    expect(listPlaceholders(catalogues[language])).toEqual(listPlaceholders(catalogues.en));
  },
);
