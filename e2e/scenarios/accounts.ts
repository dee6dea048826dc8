import type { Scenario } from "../support/scenarios";

export const accountScenarios: Scenario[] = [];
