import { accountScenarios } from "./accounts";
import { accountToolScenarios } from "./accountTools";
import { adminScenarios } from "./admin";
import { calendarScenarios } from "./calendars";
import { callScenarios } from "./calls";
import { chatScenarios } from "./chat";
import { dayLogScenarios } from "./dayLogs";
import { discoveryScenarios } from "./discovery";
import { hireScenarios } from "./hires";
import { householdScenarios } from "./household";
import { interviewScenarios } from "./interviews";
import { marketScenarios } from "./market";
import { moreScenarios } from "./more";
import { payScenarios } from "./pay";
import { photoScenarios } from "./photos";
import { profileScenarios } from "./profiles";
import { readerLanguageScenarios } from "./readerLanguage";
import { safetyScenarios } from "./safety";
import { supportScenarios } from "./support";
import { termsScenarios } from "./terms";
import { updateScenarios } from "./updates";
import { voiceScenarios } from "./voice";

export const SCENARIOS = [
  ...accountScenarios,
  ...accountToolScenarios,
  ...profileScenarios,
  ...discoveryScenarios,
  ...marketScenarios,
  ...chatScenarios,
  ...supportScenarios,
  ...voiceScenarios,
  ...photoScenarios,
  ...hireScenarios,
  ...calendarScenarios,
  ...termsScenarios,
  ...payScenarios,
  ...callScenarios,
  ...safetyScenarios,
  ...adminScenarios,
  ...householdScenarios,
  ...dayLogScenarios,
  ...interviewScenarios,
  ...readerLanguageScenarios,
  ...moreScenarios,
  ...updateScenarios,
];
