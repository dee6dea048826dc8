import type { Scenario } from "../support/scenarios";

export const hireScenarios: Scenario[] = [];
