import type { Scenario } from "../support/scenarios";

export const chatScenarios: Scenario[] = [];
