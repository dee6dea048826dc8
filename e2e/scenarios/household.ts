import type { Scenario } from "../support/scenarios";

export const householdScenarios: Scenario[] = [];
