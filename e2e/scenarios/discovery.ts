import type { Scenario } from "../support/scenarios";

export const discoveryScenarios: Scenario[] = [];
