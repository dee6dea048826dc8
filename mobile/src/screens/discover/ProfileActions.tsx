import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { swipesApi } from "../../api/swipes";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Row } from "../../components/Stack";
import { helperSwiped } from "../../store/feedSlice";
import { useAppDispatch } from "../../store/hooks";
import { useStartCall } from "../calls/useStartCall";
import { useOpenChat } from "../chats/useOpenChat";
import { useErrorToast } from "../common/useErrorToast";

export function ProfileActions({ profileView }: { profileView: Schemas["ProfileViewResponse"] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const openChat = useOpenChat();
  const startCall = useStartCall();
  const [setSwipe, swipeRequest] = swipesApi.useSetSwipeMutation();
  // Overrides `profileView.isLiked` from the first press on.
  const [isLikedLocally, setIsLikedLocally] = useState<boolean>();
  const { helper } = profileView;
  const isLiked = isLikedLocally ?? profileView.isLiked;

  async function toggleLike() {
    if (swipeRequest.isLoading) return;
    setIsLikedLocally(!isLiked);
    try {
      await setSwipe({ helper, decision: isLiked ? "pass" : "like" }).unwrap();
      dispatch(helperSwiped(helper.id));
    } catch (error) {
      setIsLikedLocally(isLiked);
      showErrorToast(error);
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
