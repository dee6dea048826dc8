import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { PosterVideo, PROGRESS_INTERVAL_MS } from "../../components/PosterVideo";
import type { FeedAction } from "../../domain/feedGestures";
import { selectIsInCall } from "../../store/callSlice";
import { useAppSelector } from "../../store/hooks";
import { mediaColors } from "../../theme/colors";
import { FeedActions } from "./FeedActions";
import { FeedCaption } from "./FeedCaption";
import { FeedOptionsSheet } from "./FeedOptionsSheet";
import { StatusBarScrim } from "./MediaScrim";
import { type CardSlot, SwipeCard, type SwipeCardHandle } from "./SwipeCard";
import type { FeedCards } from "./useFeedCards";
import { useVideoPolicy } from "./useVideoPolicy";

const SLOTS: CardSlot[] = ["previous", "current", "next"];
const PLAY_BUTTON_SIZE = 64;

/** The stacked cards and their controls. It decides which cards hold a player: at most two. */
export function FeedStack({
  feedCards,
  helper,
}: {
  feedCards: FeedCards;
  helper: Schemas["HelperCard"];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canPreload, getVideoUrl } = useVideoPolicy();
  const isMuted = useAppSelector((state) => state.feed.settings.isMuted);
  const isInCall = useAppSelector(selectIsInCall);
  const canHoldPlayers = useIsFocused() && !isInCall;
  const [pausedHelperId, setPausedHelperId] = useState<string>();
  const [failedHelperId, setFailedHelperId] = useState<string>();
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const currentCardRef = useRef<SwipeCardHandle>(null);
  const isRevealingPrevious = useSharedValue(false);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const hasFailed = failedHelperId === helper.id;
  const isPlaying = pausedHelperId !== helper.id && !hasFailed;

  useEffect(() => progress.set(0), [progress, helper.id]);

  function updateProgress(elapsedSeconds: number) {
    const fraction = Math.min(elapsedSeconds / helper.videoSeconds, 1);
    const timing = { duration: PROGRESS_INTERVAL_MS, easing: Easing.linear };
    progress.set(fraction < progress.get() ? fraction : withTiming(fraction, timing));
  }

  function togglePlayback() {
    setPausedHelperId(isPlaying ? helper.id : undefined);
    setFailedHelperId(undefined);
  }

  function openProfile() {
    navigation.navigate("ProfileDetail", { helperId: helper.id, helperName: helper.displayName });
  }

  const animateExit = (action: FeedAction) => currentCardRef.current?.animateExit(action);

  function renderCard(slot: CardSlot, item: Schemas["FeedItem"]) {
    const isCurrent = slot === "current";
    const needsPlayer = isCurrent || (slot === "next" && canPreload);
    const hasPlayer = canHoldPlayers && needsPlayer && item.helper.id !== failedHelperId;
    return (
      <SwipeCard
        key={item.helper.id}
        ref={isCurrent ? currentCardRef : undefined}
        slot={slot}
        hasPrevious={feedCards.previous !== undefined}
        hasNext={feedCards.next !== undefined}
        isRevealingPrevious={isRevealingPrevious}
        revertedDecision={isCurrent ? feedCards.revertedDecision : undefined}
        onAction={feedCards.applyAction}
        onTap={openProfile}
      >
        <PosterVideo
          videoUrl={hasPlayer ? getVideoUrl(item.helper) : null}
          posterUrl={item.helper.posterUrl}
          isPlaying={isCurrent && isPlaying}
          isMuted={isMuted}
          onProgress={updateProgress}
          onError={isCurrent ? () => setFailedHelperId(item.helper.id) : undefined}
        />
        <FeedCaption item={item} />
      </SwipeCard>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.cards}>
        {SLOTS.map((slot) => feedCards[slot] && renderCard(slot, feedCards[slot]))}
      </View>
      <StatusBarScrim />
      {hasFailed && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t("video.failed")}
          onPress={togglePlayback}
          style={styles.playbackControl}
        />
      )}
      {!isPlaying && !hasFailed && (
        <View style={styles.playbackControl}>
          <IconButton
            variant="media"
            icon="play"
            size={PLAY_BUTTON_SIZE}
            label={t("video.play")}
            onPress={togglePlayback}
          />
        </View>
      )}
      <FeedActions
        canUndo={feedCards.canUndo}
        onUndo={feedCards.undoSwipe}
        onDecide={animateExit}
        onOpenProfile={openProfile}
        onOpenOptions={() => setIsOptionsSheetOpen(true)}
      />
      <Animated.View style={[styles.progress, progressStyle]} />
      {isOptionsSheetOpen && (
        <FeedOptionsSheet
          onPause={isPlaying ? togglePlayback : undefined}
          onShowNext={feedCards.next && (() => animateExit("next"))}
          onShowPrevious={feedCards.previous && (() => animateExit("previous"))}
          onClose={() => setIsOptionsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden", backgroundColor: mediaColors.background },
  // A stacking context of its own keeps the cards' z-indexes below the controls.
  cards: { flex: 1, zIndex: 0, isolation: "isolate" },
  playbackControl: { position: "absolute", top: "38%", alignSelf: "center", maxWidth: "90%" },
  progress: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    height: 3,
    transformOrigin: "left",
    backgroundColor: mediaColors.text,
  },
});
