import type { Scenario } from "../support/scenarios";

export const interviewScenarios: Scenario[] = [];
