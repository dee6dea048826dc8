import { ListGroup, ListRow } from "../../components/List";
import { Column } from "../../components/Stack";
import type { Interview } from "../../domain/interviews";
import { TranslateControl } from "../common/TranslateControl";

export function InterviewLocation({ interview: { id, location } }: { interview: Interview }) {
  if (location === null) return null;
  return (
    <Column gap="sm">
      <ListGroup>
        <ListRow icon="location-outline" label={location} />
      </ListGroup>
      <TranslateControl sourceType="trial_location" sourceId={id} text={location} />
    </Column>
  );
}
