import type { Scenario } from "../support/scenarios";

export const profileScenarios: Scenario[] = [];
