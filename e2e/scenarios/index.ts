import { accountScenarios } from "./accounts";
import { callScenarios } from "./calls";
import { chatScenarios } from "./chat";
import { discoveryScenarios } from "./discovery";
import { hireScenarios } from "./hires";
import { marketScenarios } from "./market";
import { moreScenarios } from "./more";
import { profileScenarios } from "./profiles";
import { safetyScenarios } from "./safety";

export const SCENARIOS = [
  ...accountScenarios,
  ...profileScenarios,
  ...discoveryScenarios,
  ...marketScenarios,
  ...chatScenarios,
  ...hireScenarios,
  ...callScenarios,
  ...safetyScenarios,
  ...moreScenarios,
];
