import type { Scenario } from "../support/scenarios";

export const marketScenarios: Scenario[] = [];
