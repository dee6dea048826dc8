import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { queueSwipe } from "../../offline/queueSwipe";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectPendingDecisions } from "../../store/swipeSelectors";
import { touchTargets } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { useStartCall } from "../calls/useStartCall";
import { useOpenChat } from "../chats/useOpenChat";

/** On a compact screen, Like and Call keep only their icons, so that the actions take one row. */
export function ProfileActions({ profileView }: { profileView: Schemas["ProfileViewResponse"] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openChat = useOpenChat();
  const startCall = useStartCall();
  const isCompact = useIsCompact();
  const { helper } = profileView;
  const pendingDecision = useAppSelector(selectPendingDecisions).get(helper.id);
  const isLiked = pendingDecision === undefined ? profileView.isLiked : pendingDecision === "like";

  function toggleLike() {
    const decision = isLiked ? null : "like";
    dispatch(queueSwipe({ helperId: helper.id, helperName: helper.displayName, decision }));
  }

  const like = {
    icon: isLiked ? "heart" : "heart-outline",
    label: t(isLiked ? "helperProfile.liked" : "feed.like"),
    onPress: toggleLike,
  } as const;
  const call = {
    icon: "videocam-outline",
    label: t("common.call"),
    onPress: () => startCall({ helperId: helper.id }, helper),
  } as const;

  return (
    <Row isWrapping style={styles.actions}>
      {isCompact ? (
        <>
          <IconButton
            {...like}
            variant={isLiked ? "tonal" : "neutral"}
            size={touchTargets.regular}
          />
          <IconButton {...call} size={touchTargets.regular} />
        </>
      ) : (
        <>
          <Button {...like} variant={isLiked ? "tonal" : "secondary"} style={styles.secondary} />
          <Button {...call} variant="secondary" style={styles.secondary} />
        </>
      )}
      <Button
        icon="chatbubble"
        label={t("common.message")}
        onPress={() => openChat({ helperId: helper.id, helperName: helper.displayName })}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: "stretch" },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4 },
});
