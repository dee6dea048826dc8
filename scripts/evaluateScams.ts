/** Prints the misses and false alarms of the scam warning on the frozen, model-labelled set. */
import { containsScamRequest } from "../mobile/src/domain/scams";
import labelledMessages from "./data/scamMessages.json";

function countErrors({ scam, ordinary }: { scam: string[]; ordinary: string[] }) {
  return {
    misses: `${scam.filter((text) => !containsScamRequest(text)).length} of ${scam.length}`,
    falseAlarms: `${ordinary.filter(containsScamRequest).length} of ${ordinary.length}`,
  };
}

const sets = Object.values(labelledMessages);
const all = {
  scam: sets.flatMap(({ scam }) => scam),
  ordinary: sets.flatMap(({ ordinary }) => ordinary),
};
console.table(
  Object.entries({ ...labelledMessages, all }).map(([language, set]) => ({
    language,
    ...countErrors(set),
  })),
);
