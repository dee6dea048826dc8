import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getWorkedDuration, type Reference, type ReferencePart } from "../../domain/references";
import { formatDate } from "../../i18n/dates";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { OriginalText } from "../common/AutoTranslatedText";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { ReferenceReportSheet } from "./ReferenceReportSheet";
import { RemoveReferenceButton } from "./RemoveReferenceButton";
import { ReplySheet } from "./ReplySheet";
import { Stars } from "./Stars";

const FLAG_BUTTON_SIZE = 32;

interface Props {
  reference: Reference;
  /** The title identifies the author. Only the two sides of the hire see a name. */
  title: string;
  isAuthor?: boolean;
}

export function ReferenceRow({ reference, title, isAuthor = false }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSubject = useMe().id === reference.subjectId;
  const [isReplying, setIsReplying] = useState(false);
  const { unit, count } = getWorkedDuration(reference.workedDayCount);
  return (
    <Column testID="reference-row" gap="xs" style={styles.row}>
      <Column>
        <Row isWrapping style={styles.spread}>
          <Text variant="bodyStrong">{title}</Text>
          <Stars rating={reference.rating} />
        </Row>
        <Text variant="footnote" color="textMuted">
          {t(`references.worked.${unit}`, { count })} · {formatDate(t, reference.createdAt)}
        </Text>
      </Column>
      <PartText reference={reference} part="text" isOwnText={isAuthor} />
      {(reference.reply !== "" || reference.withheldPart === "reply") && (
        <Column style={[styles.reply, { borderColor: colors.border }]}>
          <Text variant="captionStrong" color="textMuted">
            {t(isSubject ? "references.reply.own" : "references.reply.title")}
          </Text>
          <PartText reference={reference} part="reply" isOwnText={isSubject} />
        </Column>
      )}
      {isSubject && reference.repliedAt === null && !reference.withheldPart && (
        <Button
          variant="tonal"
          icon="arrow-undo-outline"
          label={t("references.reply.action")}
          onPress={() => setIsReplying(true)}
        />
      )}
      {isReplying && <ReplySheet reference={reference} onClose={() => setIsReplying(false)} />}
    </Column>
  );
}

interface PartTextProps {
  reference: Reference;
  part: ReferencePart;
  isOwnText: boolean;
}

/** The reference's text or its reply, with what the reader may do to it. */
function PartText({ reference, part, isOwnText }: PartTextProps) {
  const { t } = useTranslation();
  const isAdmin = useMe().role === "admin";
  const [isReporting, setIsReporting] = useState(false);
  const text = reference[part];
  const isWithheld = reference.withheldPart === part;
  const translation = useAutoTranslation({
    source: `reference_${part}`,
    id: reference.id,
    text: isWithheld ? "" : text,
    // An admin judges the author's own words.
    isOwnText: isOwnText || isAdmin,
  });
  if (isWithheld) {
    return <Notice tone="neutral" icon="eye-off-outline" message={t("references.withheld")} />;
  }
  return (
    <Column gap="xs">
      <Text selectable>{translation.text}</Text>
      {isAdmin && <RemoveReferenceButton referenceId={reference.id} part={part} />}
      {!isAdmin && !isOwnText && (
        <Row>
          <Column isFlexible>
            <OriginalText translation={translation} originalText={text} />
          </Column>
          <Column style={styles.flag}>
            <IconButton
              variant="plain"
              icon="flag-outline"
              size={FLAG_BUTTON_SIZE}
              label={t(`references.report.${part}`)}
              onPress={() => setIsReporting(true)}
            />
          </Column>
        </Row>
      )}
      {isReporting && (
        <ReferenceReportSheet
          referenceId={reference.id}
          part={part}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  spread: { justifyContent: "space-between", rowGap: 0 },
  reply: { paddingLeft: spacing.md, borderLeftWidth: 3 },
  flag: { alignSelf: "flex-end", margin: -spacing.xs },
});
