import type { Schemas } from "../api/types";

export type Hire = Schemas["HireResponse"];

/** Tasks are read-only after the hire ends, and during a block, a report or a suspension. */
export function hasWritableTasks(hire: Hire): boolean {
  return hire.status === "active" && hire.visibility === "visible";
}
