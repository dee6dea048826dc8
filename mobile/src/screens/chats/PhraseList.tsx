import { ListGroup, ListRow } from "../../components/List";
import { getPhraseText } from "../../i18n/phrases";
import { useMe } from "../../store/hooks";
import type { Phrase } from "./phraseLists";

interface Props {
  title?: string;
  phrases: Phrase[];
  onSelect: (text: string) => void;
}

/** Lists those of `phrases` that suit the user's role. */
export function PhraseList({ title, phrases, onSelect }: Props) {
  const me = useMe();
  return (
    <ListGroup title={title}>
      {phrases
        .filter(({ role }) => role === undefined || role === me.role)
        .map(({ key, icon }) => {
          const text = getPhraseText(key, me);
          return (
            <ListRow
              key={key}
              icon={icon}
              label={text}
              hasChevron={false}
              onPress={() => onSelect(text)}
            />
          );
        })}
    </ListGroup>
  );
}
