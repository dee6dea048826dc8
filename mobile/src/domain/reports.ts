import { z } from "zod";

import { noteField } from "./fields";

export const REPORT_REASONS = [
  "harassment",
  "fraud",
  "unsafe_behaviour",
  "fake_profile",
  "unpaid_wages",
  "withheld_documents",
  "other",
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFormSchema = z
  .object({ reason: z.enum(REPORT_REASONS, "validation.reportReason"), details: noteField })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    path: ["details"],
    error: "validation.reportDetails",
  });

export type ReportFormValues = z.output<typeof reportFormSchema>;
