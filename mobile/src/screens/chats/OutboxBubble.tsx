import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "../../components/Chip";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { OutboxMessage } from "../../domain/outbox";
import { isPermanentRefusal } from "../../domain/refusedWrites";
import { getErrorMessage } from "../../i18n/labels";
import { useAppDispatch } from "../../store/hooks";
import { writeRemoved, writeRetried } from "../../store/outboxSlice";
import { spacing } from "../../theme/spacing";
import { OutboxPhoto } from "../common/AttachmentPhoto";
import { Bubble } from "./Bubble";
import { BubbleAction } from "./BubbleAction";
import { DeliveryMark } from "./DeliveryMark";
import { OutboxVoice } from "./VoiceBubble";

/** A message that the server has not stored: pending, or rejected with retry and discard. */
export const OutboxBubble = memo(function OutboxBubble({
  item: { id, text, attachment, errorCode },
  isGrouped,
  isSupport,
}: {
  item: OutboxMessage;
  isGrouped: boolean;
  isSupport?: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = <DeliveryMark status={errorCode === null ? "pending" : "failed"} />;
  return (
    <Column gap="xs">
      <Bubble
        isOwn
        isSupport={isSupport}
        text={text}
        isGrouped={isGrouped}
        status={status}
        photo={attachment?.kind === "photo" && <OutboxPhoto photo={attachment} />}
        actions={
          attachment &&
          errorCode === null && (
            <BubbleAction
              icon="close"
              label={t("common.cancel")}
              onPress={() => dispatch(writeRemoved(id))}
            />
          )
        }
      >
        {attachment?.kind === "voice" && <OutboxVoice voice={attachment} />}
      </Bubble>
      {errorCode !== null && (
        <>
          <Text role="alert" variant="footnote" color="danger" align="right">
            {getErrorMessage(t, { code: errorCode })}
          </Text>
          <Row isWrapping style={styles.actions}>
            <Chip
              icon="trash-outline"
              label={t("common.discard")}
              onPress={() => dispatch(writeRemoved(id))}
            />
            {!isPermanentRefusal(errorCode) && (
              <Chip
                icon="refresh"
                label={t("common.retry")}
                onPress={() => dispatch(writeRetried(id))}
              />
            )}
          </Row>
        </>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  actions: { justifyContent: "flex-end", paddingBottom: spacing.sm },
});
