import { z } from "zod";

import type { QueryOf } from "../api/types";
import { createIntegerField, MAX_SALARY_THB } from "./fields";

type FeedQuery = QueryOf<"get_feed">;
type FilterValue<Name extends keyof FeedQuery> = NonNullable<FeedQuery[Name]>;

export interface FeedFilters {
  roleType?: FilterValue<"roleType">;
  liveIn?: FilterValue<"liveIn">;
  salaryMin?: number;
  salaryMax?: number;
  availableBy?: string;
  districts: string[];
  skills: FilterValue<"skills">;
  languages: FilterValue<"languages">;
}

export const NO_FILTERS: FeedFilters = { districts: [], skills: [], languages: [] };

/** Counts each single value and each list item, as the empty feed lists them. */
export function countFilters(filters: FeedFilters): number {
  return Object.values(filters)
    .flat()
    .filter((value) => value !== undefined).length;
}

/** An empty field and 0 both mean no limit. */
const salaryBoundField = z
  .string()
  .transform((text) => text.trim() || "0")
  .pipe(createIntegerField(0, MAX_SALARY_THB, "validation.salary"))
  .transform((salaryThb) => salaryThb || undefined);

export const feedFilterSchema = z
  .object({
    roleType: z.enum(["any", "nanny", "maid", "both"]),
    liveIn: z.enum(["any", "yes", "no"]),
    salaryMin: salaryBoundField,
    salaryMax: salaryBoundField,
    availableBy: z.string().nullable(),
    districts: z.array(z.string()),
    skills: z.custom<FeedFilters["skills"]>(),
    languages: z.custom<FeedFilters["languages"]>(),
  })
  .refine(({ salaryMin, salaryMax }) => !salaryMin || !salaryMax || salaryMin <= salaryMax, {
    path: ["salaryMax"],
    error: "validation.salaryRange",
  })
  .transform(({ roleType, liveIn, availableBy, ...filters }): FeedFilters => ({
    ...filters,
    roleType: roleType === "any" ? undefined : roleType,
    liveIn: liveIn === "any" ? undefined : liveIn,
    availableBy: availableBy ?? undefined,
  }));

export function buildFilterFormValues(filters: FeedFilters): z.input<typeof feedFilterSchema> {
  return {
    ...filters,
    roleType: filters.roleType ?? "any",
    liveIn: filters.liveIn ?? "any",
    availableBy: filters.availableBy ?? null,
    salaryMin: filters.salaryMin?.toString() ?? "",
    salaryMax: filters.salaryMax?.toString() ?? "",
  };
}
