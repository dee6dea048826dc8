import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChatSummary, Message } from "../../api/types";
import { Notice } from "../../components/Notice";
import { containsScamRequest } from "../../domain/scams";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { ReportSheet } from "../safety/ReportSheet";

interface Props {
  chat: ChatSummary;
  message: Message;
  /** Replaces the report sheet, which cannot open above a call. */
  onReport?: () => void;
}

/** Warns under an incoming request for money, a document or a code, unless the pair has a hire. */
export function ScamNotice({ chat, message, onReport }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  const isIncoming = message.senderId !== useMe().id;
  // The text of a job post's row is the family's title, although the helper sends the row.
  const isChecked = isIncoming && chat.activeHireId === null && message.kind !== "job_post";
  const text = message.kind === "offer" ? message.offer.notes : message.text;
  const isScamRequest = useMemo(() => isChecked && containsScamRequest(text), [isChecked, text]);
  if (!isScamRequest) return null;

  const action = { label: t("common.report"), onPress: onReport ?? (() => setIsReporting(true)) };
  return (
    <View style={styles.notice}>
      <Notice
        icon="warning"
        message={t("chat.scamWarning")}
        action={chat.otherUser.isDeleted ? undefined : action}
      />
      <ReportSheet
        isVisible={isReporting}
        target={chat.otherUser}
        onClose={() => setIsReporting(false)}
        onHidden={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
