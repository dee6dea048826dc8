import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ChatSummary } from "../../api/chats";
import { ListGroup, ListRow, SwitchRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import { getUserName } from "../../i18n/labels";
import { autoTranslationChanged } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";

interface Props {
  isVisible: boolean;
  chat: ChatSummary;
  onClose: () => void;
}

export function ChatOptionsSheet({ isVisible, chat: { id: chatId, otherUser }, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { chatLang } = useMe();
  const isAutoTranslated = useAppSelector((state) => state.chat.stored.isAutoTranslated[chatId]);
  const name = getUserName(t, otherUser);

  function openProfile() {
    onClose();
    navigation.navigate("ProfileDetail", { helperId: otherUser.id, helperName: name });
  }

  return (
    <Sheet isVisible={isVisible} title={name} onClose={onClose}>
      <ListGroup>
        <SwitchRow
          icon="language"
          label={t("chat.autoTranslate")}
          description={t("chat.autoTranslateHint", { language: t(`languages.${chatLang}`) })}
          value={isAutoTranslated ?? false}
          onChange={(isOn) => dispatch(autoTranslationChanged({ chatId, isOn }))}
        />
        {otherUser.isVerified && (
          <ListRow icon="person-outline" label={t("chat.viewProfile")} onPress={openProfile} />
        )}
      </ListGroup>
    </Sheet>
  );
}
