import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "../../adapters";
import { Notice } from "../../components/Notice";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { type CallPhase, type CallState, selectCallChatId } from "../../store/callSlice";
import { useAppSelector } from "../../store/hooks";
import { mediaColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";
import { CallChatButton } from "./CallChatButton";
import { CallControlPanel } from "./CallControlPanel";
import { CallTopBar } from "./CallTopBar";
import { PeerPortrait } from "./PeerPortrait";
import { SelfView } from "./SelfView";

export interface CallChatProps {
  chatId: string;
  /** Hangs up and opens the report sheet. */
  onReport: () => void;
}

interface Props {
  call: CallState;
  phase: Exclude<CallPhase, "permission" | "ended">;
  peerName: string;
  ChatPanel: ComponentType<CallChatProps>;
  onReport: () => void;
}

export function LiveCallScreen({ call, phase, peerName, ChatPanel, onReport }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { webRtc, openSystemSettings } = useAdapters();
  const { connectedAtMs, localVideoTrackId, remoteVideoTrackId, isPeerCameraOn } = call;
  const isChatOpen = useAppSelector(selectCallChatId) !== null;
  const hasConnected = connectedAtMs !== null;
  const peerVideoTrackId = hasConnected && isPeerCameraOn ? remoteVideoTrackId : null;
  const isPortraitShown = phase !== "active" || peerVideoTrackId === null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={styles.screen}>
        {peerVideoTrackId !== null && (
          <webRtc.CallVideo testID="remote-video" trackId={peerVideoTrackId} style={styles.video} />
        )}
        {peerVideoTrackId !== null && isPortraitShown && (
          <View style={[styles.video, styles.scrim]} />
        )}
        <Column gap="sm" isFlexible style={[styles.stage, { paddingTop: insets.top + spacing.md }]}>
          {hasConnected && (
            <CallTopBar
              peerName={peerName}
              connectedAtMs={connectedAtMs}
              isReconnecting={phase === "reconnecting"}
              isPeerMuted={call.isPeerMuted}
              onReport={onReport}
            />
          )}
          {call.isCameraDenied && !isChatOpen && (
            <Notice
              icon="videocam-off-outline"
              message={t("calls.cameraDenied")}
              action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
            />
          )}
          <Column isFlexible style={styles.center}>
            {isPortraitShown && (
              <Column gap="xs" style={styles.portrait}>
                {!isChatOpen && <PeerPortrait peer={call.peer} isPulsing={phase !== "active"} />}
                {!hasConnected && (
                  <Text
                    role="heading"
                    variant="display"
                    align="center"
                    numberOfLines={2}
                    style={styles.name}
                  >
                    {peerName}
                  </Text>
                )}
                <Text role="status" variant="h3" align="center" style={hasConnected && styles.name}>
                  {t(phase === "active" ? "calls.peerCameraOff" : `calls.phases.${phase}`)}
                </Text>
              </Column>
            )}
            {!isChatOpen && <View style={styles.spacer} />}
            {hasConnected && !isChatOpen && <CallChatButton chatId={call.chatId} />}
            {localVideoTrackId !== null && !isChatOpen && (
              <SelfView trackId={localVideoTrackId} isMirrored={call.cameraFacing === "user"} />
            )}
          </Column>
        </Column>
      </View>
      {isChatOpen ? (
        <ChatPanel chatId={call.chatId} onReport={onReport} />
      ) : (
        <CallControlPanel call={call} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The video fills the area above the panel, so that the chat does not cover the face, and
  // continues behind the panel's rounded corners.
  video: { position: "absolute", top: 0, right: 0, bottom: -radii.xl, left: 0 },
  scrim: { backgroundColor: mediaColors.control },
  stage: { padding: spacing.lg },
  center: { justifyContent: "center" },
  portrait: { alignItems: "center" },
  // Lifts the portrait above the self view, and shrinks when a notice needs the height.
  spacer: { height: 160, flexShrink: 1 },
  name: { marginTop: spacing.lg },
});
