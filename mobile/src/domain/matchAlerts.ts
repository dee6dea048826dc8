/** Compares two sets of filters. The order of a list, and how "no value" is written, are ignored. */
export function areFiltersEqual(first: object, second: object): boolean {
  return serializeFilters(first) === serializeFilters(second);
}

function serializeFilters(filters: object): string {
  return Object.entries(filters)
    .flatMap(([name, value]) => [value ?? []].flat().map((item) => `${name}=${item}`))
    .sort()
    .join();
}
