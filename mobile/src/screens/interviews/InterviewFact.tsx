import { Icon, type IconName } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";

/** One line of an interview's card, which has no surface of its own. */
export function InterviewFact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="textMuted" />
      <Text>{text}</Text>
    </Row>
  );
}
