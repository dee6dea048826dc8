import { z } from "zod";

import type { Schemas } from "../api/types";
import { createRequiredTextField } from "./fields";

export type Reference = Schemas["ReferenceResponse"];
export type ReferencePart = Schemas["ReferenceReportInput"]["part"];

export const RATINGS = [1, 2, 3, 4, 5] as const;

// This limit matches the server's schemas/references.py.
const MAX_TEXT_LENGTH = 500;

export const replyFormSchema = z.object({ text: createRequiredTextField(MAX_TEXT_LENGTH) });
export const referenceFormSchema = replyFormSchema.extend({
  rating: z.number().min(1, "validation.rating"),
});

/** Rounds down to the largest unit of which the duration has at least two. */
export function getWorkedDuration(dayCount: number) {
  if (dayCount >= 730) return { unit: "years", count: Math.floor(dayCount / 365) } as const;
  if (dayCount >= 60) return { unit: "months", count: Math.floor(dayCount / 30) } as const;
  return { unit: "weeks", count: Math.floor(dayCount / 7) } as const;
}
