import type { Scenario } from "../support/scenarios";

export const callScenarios: Scenario[] = [];
