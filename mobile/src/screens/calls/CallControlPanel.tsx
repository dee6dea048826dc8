import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { CallState } from "../../store/callSlice";
import { mediaColors } from "../../theme/colors";
import { contentColumn, radii, spacing } from "../../theme/spacing";
import { CallControl } from "./CallControl";

const DOUBLE_TAP_WINDOW_MS = 600;

export function CallControlPanel({ call }: { call: CallState }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isIncoming = call.phase === "incoming";
  return (
    <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
      <Row gap="xs" style={styles.controls}>
        {isIncoming ? <IncomingControls /> : <InCallControls call={call} />}
      </Row>
      <Row gap="xs" style={styles.note}>
        {!isIncoming && <Icon name="lock-closed" size={12} color="textMuted" />}
        <Text variant="footnote" color="textMuted" align="center">
          {t(isIncoming ? "calls.answerHint" : "calls.privacy")}
        </Text>
      </Row>
    </Column>
  );
}

function IncomingControls() {
  const { t } = useTranslation();
  return (
    <>
      <CallControl command="hangUp" variant="hangUp" icon="call" label={t("calls.decline")} />
      <CallControl
        command="answerWithAudio"
        icon="videocam-off"
        label={t("calls.answerWithAudio")}
      />
      <CallControl
        command="answerWithVideo"
        variant="answer"
        icon="videocam"
        label={t("calls.answer")}
      />
    </>
  );
}

function InCallControls({ call: { isCaller, isMuted, localVideoTrackId } }: { call: CallState }) {
  const { t } = useTranslation();
  const isCameraOn = localVideoTrackId !== null;
  // Hang up takes the position of Answer, so a double tap would end the call.
  const [canHangUp, setCanHangUp] = useState(isCaller);
  useEffect(() => {
    const timer = setTimeout(() => setCanHangUp(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <CallControl
        command="toggleMute"
        variant={isMuted ? "inverted" : "neutral"}
        icon={isMuted ? "mic-off" : "mic"}
        label={t("calls.mute")}
        isChecked={isMuted}
      />
      <CallControl
        command="toggleCamera"
        variant={isCameraOn ? "neutral" : "inverted"}
        icon={isCameraOn ? "videocam" : "videocam-off"}
        label={t("calls.camera")}
        isChecked={isCameraOn}
      />
      <CallControl
        command="flipCamera"
        icon="camera-reverse"
        label={t("calls.flip")}
        isDisabled={!isCameraOn}
      />
      <CallControl
        command="hangUp"
        variant="hangUp"
        icon="call"
        label={t("calls.hangUp")}
        isDisabled={!canHangUp}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumn,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: mediaColors.background,
  },
  controls: { alignItems: "flex-start" },
  note: { justifyContent: "center" },
});
