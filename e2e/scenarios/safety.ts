import type { Scenario } from "../support/scenarios";

export const safetyScenarios: Scenario[] = [];
