import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { BareTextInput } from "../../components/TextField";
import { MAX_MESSAGE_LENGTH } from "../../domain/messageHistory";
import { formatInteger } from "../../domain/numbers";
import { containsPhoneNumber } from "../../domain/phoneNumbers";
import { useMe } from "../../store/hooks";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { useMessageDraft } from "./useMessageDraft";

const MAX_INPUT_HEIGHT = 88;

/** Sends text during a call. Its warnings are inline, since iOS shows no sheet above a call. */
export function CallComposer({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chatLang } = useMe();
  const { draft, text, isValid, setDraft, sendDraft } = useMessageDraft(chatId);
  return (
    <Column gap="sm" style={styles.composer}>
      {!isValid && text !== "" && (
        <Notice
          tone="danger"
          message={t("chat.tooLong", { limit: formatInteger(MAX_MESSAGE_LENGTH) })}
        />
      )}
      {containsPhoneNumber(text) && <Notice icon="warning" message={t("chat.phoneMark")} />}
      <Row style={styles.row}>
        <Row isFlexible style={[styles.field, { backgroundColor: colors.surfaceAlt }]}>
          <BareTextInput
            multiline
            aria-label={t("common.message")}
            placeholder={t("chat.placeholder", { language: t(`languages.${chatLang}`) })}
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
        </Row>
        <IconButton
          icon="send"
          variant="primary"
          label={t("chat.send")}
          isDisabled={!isValid}
          onPress={sendDraft}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { alignItems: "flex-end" },
  field: { paddingHorizontal: spacing.lg, borderRadius: radii.xl },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 11 },
});
