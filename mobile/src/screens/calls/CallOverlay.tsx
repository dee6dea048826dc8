import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import { Button } from "../../components/Button";
import { StateView } from "../../components/StateView";
import {
  callChatToggled,
  callClosed,
  callCommandIssued,
  type CallParties,
  type CallState,
  isShownOutcome,
  selectCall,
} from "../../store/callSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { darkPalette, mediaColors } from "../../theme/colors";
import { AppearanceContext } from "../../theme/useTheme";
import { ReportSheet } from "../safety/ReportSheet";
import { CallEndedScreen } from "./CallEndedScreen";
import { type CallChatProps, LiveCallScreen } from "./LiveCallScreen";

interface Props {
  /** The navigator supplies the chat, since the chat's screens import those of calls. */
  ChatPanel: ComponentType<CallChatProps>;
}

/** Shows the current call above every screen and sheet. */
export function CallOverlay({ ChatPanel }: Props) {
  const dispatch = useAppDispatch();
  const call = useAppSelector(selectCall);
  const [reportedCall, setReportedCall] = useState<CallParties | null>(null);

  function closeCall() {
    dispatch(callCommandIssued("hangUp"));
    dispatch(callClosed());
  }

  function reportCall() {
    closeCall();
    setReportedCall(call);
  }

  // Android's back button must not hang up by accident.
  function handleBackPress() {
    if (call?.phase === "ended" || call?.phase === "permission") closeCall();
    else dispatch(callChatToggled(false));
  }

  return (
    <>
      {call && (
        <TopLayer onRequestClose={handleBackPress}>
          <CallScreen key={call.id} call={call} ChatPanel={ChatPanel} onReport={reportCall} />
        </TopLayer>
      )}
      {reportedCall && (
        <ReportSheet isVisible target={reportedCall.peer} onClose={() => setReportedCall(null)} />
      )}
    </>
  );
}

function TopLayer({
  onRequestClose,
  children,
}: {
  onRequestClose: () => void;
  children: ReactNode;
}) {
  useEffect(() => Keyboard.dismiss(), []);
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      {/* Takes the initial focus, so that a key press meant for a text field declines no call. */}
      <LinearGradient
        tabIndex={-1}
        colors={[darkPalette.primaryMuted, mediaColors.background]}
        style={styles.backdrop}
      />
      <AppearanceContext value="dark">{children}</AppearanceContext>
    </GestureHandlerRootView>
  );
  // iOS presents no modal while another, such as a sheet, is open.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}

function CallScreen({
  call,
  ChatPanel,
  onReport,
}: Props & { call: CallState; onReport: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { phase, outcome } = call;
  const peerName = call.peer.displayName ?? t("common.unnamedUser");

  if (phase === "ended") {
    return (
      isShownOutcome(outcome) && (
        <CallEndedScreen call={call} outcome={outcome} peerName={peerName} />
      )
    );
  }
  if (phase === "permission") {
    return (
      <StateView
        icon="videocam"
        title={t("calls.permissionTitle")}
        message={t("calls.permissionMessage", { name: peerName })}
        action={{ label: t("common.continue"), onPress: () => dispatch(callCommandIssued("dial")) }}
      >
        <Button
          variant="ghost"
          label={t("common.cancel")}
          onPress={() => dispatch(callCommandIssued("hangUp"))}
        />
      </StateView>
    );
  }
  return (
    <LiveCallScreen
      call={call}
      phase={phase}
      peerName={peerName}
      ChatPanel={ChatPanel}
      onReport={onReport}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, outlineWidth: 0, outlineStyle: "solid" },
});
