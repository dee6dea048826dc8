import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ChatSummary } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { BareTextInput } from "../../components/TextField";
import { MAX_MESSAGE_LENGTH } from "../../domain/messageHistory";
import { formatInteger } from "../../domain/numbers";
import { containsPhoneNumber } from "../../domain/phoneNumbers";
import { isSupportChat } from "../../domain/support";
import { useMe } from "../../store/hooks";
import { radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { QuickRepliesSheet } from "./QuickRepliesSheet";
import { SendPhotosButton } from "./SendPhotosButton";
import { useMessageDraft } from "./useMessageDraft";
import { VoiceRecorderSheet } from "./VoiceRecorderSheet";

const MAX_INPUT_HEIGHT = 136;

/** The only component of the chat that subscribes to the draft, so typing renders nothing else. */
export function Composer({ chat }: { chat: ChatSummary }) {
  const chatId = chat.id;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const me = useMe();
  // Support has no voice messages, which cannot be translated, and no phrases or phone warning.
  const isSupport = isSupportChat(me, chatId);
  const { draft, text, isValid, setDraft, sendDraft } = useMessageDraft(chatId);
  const [openSheet, setOpenSheet] = useState<"quickReplies" | "phoneWarning" | "recorder" | null>(
    null,
  );

  return (
    <>
      {!isValid && text !== "" && (
        <Text role="alert" variant="caption" color="danger">
          {t("chat.tooLong", { limit: formatInteger(MAX_MESSAGE_LENGTH) })}
        </Text>
      )}
      <Row style={styles.row}>
        <SendPhotosButton chatId={chatId} />
        <Row gap="xs" isFlexible style={[styles.field, { backgroundColor: colors.surfaceAlt }]}>
          <BareTextInput
            multiline
            aria-label={t("common.message")}
            placeholder={t("chat.placeholder", { language: t(`languages.${me.chatLang}`) })}
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
          {!isSupport && (
            <IconButton
              icon="flash-outline"
              variant="plain"
              label={t("chat.quickReplies")}
              onPress={() => setOpenSheet("quickReplies")}
            />
          )}
        </Row>
        {text === "" && !isSupport ? (
          <IconButton
            icon="mic"
            variant="primary"
            size={touchTargets.regular}
            label={t("voice.record")}
            onPress={() => setOpenSheet("recorder")}
          />
        ) : (
          <IconButton
            icon="send"
            variant="primary"
            size={touchTargets.regular}
            label={t("chat.send")}
            isDisabled={!isValid}
            onPress={() =>
              !isSupport && containsPhoneNumber(text) ? setOpenSheet("phoneWarning") : sendDraft()
            }
          />
        )}
      </Row>
      {openSheet === "recorder" && (
        <VoiceRecorderSheet chat={chat} onClose={() => setOpenSheet(null)} />
      )}
      <QuickRepliesSheet
        isVisible={openSheet === "quickReplies"}
        onSelect={(reply) => setDraft(text === "" ? reply : `${text} ${reply}`)}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmActionSheet
        isVisible={openSheet === "phoneWarning"}
        title={t("chat.phoneTitle")}
        message={t("chat.phoneMessage")}
        confirmLabel={t("chat.sendAnyway")}
        onConfirm={sendDraft}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  field: {
    alignItems: "flex-end",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    minHeight: touchTargets.regular,
    paddingVertical: 2,
    borderRadius: radii.xl,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 11 },
});
