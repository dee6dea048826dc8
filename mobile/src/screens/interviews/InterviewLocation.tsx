import { ListGroup, ListRow } from "../../components/List";
import { Column } from "../../components/Stack";
import type { Interview } from "../../domain/interviews";
import { useMe } from "../../store/hooks";
import { OriginalText } from "../common/AutoTranslatedText";
import { useAutoTranslation } from "../common/useAutoTranslation";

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
    <Column gap="sm">
      <ListGroup>
        <ListRow icon="location-outline" label={translation.text} />
      </ListGroup>
      <OriginalText translation={translation} originalText={location} />
    </Column>
  );
}
