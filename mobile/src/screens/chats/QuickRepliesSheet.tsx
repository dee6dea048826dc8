import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import { UI_LANGUAGES } from "../../domain/languages";
import { useMe } from "../../store/hooks";

const QUICK_REPLIES = [
  { name: "hello", icon: "hand-left-outline" },
  { name: "thanks", icon: "heart-outline" },
  { name: "yes", icon: "checkmark-circle-outline" },
  { name: "no", icon: "close-circle-outline" },
  { name: "explain", icon: "help-circle-outline" },
  { name: "call", icon: "videocam-outline" },
  { name: "start", icon: "calendar-outline", role: "family" },
  { name: "experience", icon: "ribbon-outline", role: "family" },
  { name: "meet", icon: "people-outline", role: "family" },
  { name: "allWell", icon: "home-outline", role: "family" },
  { name: "interested", icon: "briefcase-outline", role: "helper" },
  { name: "hours", icon: "calendar-outline", role: "helper" },
  { name: "onMyWay", icon: "walk-outline", role: "helper" },
  { name: "sick", icon: "medkit-outline", role: "helper" },
  { name: "late", icon: "time-outline" },
  { name: "tomorrow", icon: "sunny-outline" },
] as const;

interface Props {
  isVisible: boolean;
  onSelect: (text: string) => void;
  onClose: () => void;
}

/** Phrases in the user's chat language, or in the interface language where it has no catalogue. */
export function QuickRepliesSheet({ isVisible, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const { role, chatLang } = useMe();
  const language = UI_LANGUAGES.find((code) => code === chatLang);
  const replies = QUICK_REPLIES.filter((reply) => !("role" in reply) || reply.role === role);

  function selectReply(text: string) {
    onSelect(text);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t("chat.quickReplies")} onClose={onClose}>
      <ListGroup>
        {replies.map(({ name, icon }) => {
          const text = t(`quickReplies.${name}`, { lng: language });
          return (
            <ListRow
              key={name}
              icon={icon}
              label={text}
              hasChevron={false}
              onPress={() => selectReply(text)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
