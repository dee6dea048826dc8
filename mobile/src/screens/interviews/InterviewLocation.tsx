import { Column } from "../../components/Stack";
import type { Interview } from "../../domain/interviews";
import { useMe } from "../../store/hooks";
import { OriginalText } from "../common/AutoTranslatedText";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { InterviewFact } from "./InterviewFact";

export function InterviewLocation({ interview }: { interview: Interview }) {
  const { id, location, proposerId } = interview;
  const isOwnText = useMe().id === proposerId;
  const translation = useAutoTranslation({
    source: "trial_location",
    id,
    text: location ?? "",
    isOwnText,
  });
  if (location === null) return null;
  return (
    <Column gap="xs">
      <InterviewFact icon="location-outline" text={translation.text} />
      <OriginalText translation={translation} originalText={location} />
    </Column>
  );
}
