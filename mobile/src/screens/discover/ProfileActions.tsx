import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { swipesApi } from "../../api/swipes";
import type { ApiError, Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Row } from "../../components/Stack";
import { useToast } from "../../components/Toast";
import { getErrorMessage } from "../../i18n/labels";
import { helperSwiped } from "../../store/feedSlice";
import { useAppDispatch } from "../../store/hooks";
import { useStartCall } from "../calls/useStartCall";
import { useOpenChat } from "../chats/useOpenChat";

export function ProfileActions({ view }: { view: Schemas["ProfileViewResponse"] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openChat = useOpenChat();
  const startCall = useStartCall();
  const [setSwipe, swipeRequest] = swipesApi.useSetSwipeMutation();
  const [isLikedLocally, setIsLikedLocally] = useState<boolean>();
  const { helper } = view;
  const isLiked = isLikedLocally ?? view.isLiked;

  async function toggleLike() {
    if (swipeRequest.isLoading) return;
    setIsLikedLocally(!isLiked);
    try {
      await setSwipe({ helper, decision: isLiked ? "pass" : "like" }).unwrap();
      dispatch(helperSwiped(helper.id));
    } catch (error) {
      setIsLikedLocally(isLiked);
      // The paywall has already explained a 402.
      if ((error as ApiError).status !== 402) showToast(getErrorMessage(t, error), "error");
    }
  }

  return (
    <Row isWrapping style={styles.actions}>
      <Button
        variant={isLiked ? "tonal" : "secondary"}
        icon={isLiked ? "heart" : "heart-outline"}
        label={t(isLiked ? "helperProfile.liked" : "feed.like")}
        onPress={() => void toggleLike()}
        style={styles.secondary}
      />
      <Button
        variant="secondary"
        icon="videocam-outline"
        label={t("common.call")}
        onPress={() => startCall({ helperId: helper.id }, helper)}
        style={styles.secondary}
      />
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
