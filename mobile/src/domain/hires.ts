import type { Schemas } from "../api/types";

export type Hire = Schemas["HireResponse"];

/** Tasks are read-only after the hire ends, and during a block, a report or a suspension. */
export function hasWritableTasks(hire: Hire): boolean {
  return hire.status === "active" && hire.visibility === "visible";
}

/** False for a hire from release 1.0.0, until the pair has agreed on its weekdays. */
export function hasWeekdays({ terms, upcomingTerms }: Hire): boolean {
  return (upcomingTerms ?? terms).weekdays !== null;
}
