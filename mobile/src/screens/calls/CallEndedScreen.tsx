import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { Button } from "../../components/Button";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { StateView } from "../../components/StateView";
import {
  callClosed,
  callRequested,
  type CallState,
  type ShownOutcome,
} from "../../store/callSlice";
import { useAppDispatch } from "../../store/hooks";
import type { Tone } from "../../theme/useTheme";
import { useOpenTarget } from "../notifications/useOpenTarget";
import { formatCallDuration } from "./describeCall";
import { PeerPortrait } from "./PeerPortrait";

/** The outcomes that need no answer. Their row in the chat remains after the screen closes. */
const AUTO_CLOSE_DELAYS_MS: Partial<Record<ShownOutcome, number>> = {
  completed: 3000,
  missed: 8000,
};

type NextStep = "callAgain" | "callBack" | "sendMessage" | "openSettings";

const OUTCOME_VIEWS: Record<ShownOutcome, { icon: IconName; tone: Tone; steps: NextStep[] }> = {
  completed: { icon: "checkmark", tone: "success", steps: [] },
  busy: { icon: "call", tone: "warning", steps: ["sendMessage", "callAgain"] },
  declined: { icon: "close", tone: "warning", steps: ["sendMessage"] },
  unanswered: { icon: "time", tone: "warning", steps: ["sendMessage", "callAgain"] },
  unreachable: { icon: "moon", tone: "warning", steps: ["sendMessage", "callAgain"] },
  missed: { icon: "videocam", tone: "danger", steps: ["callBack", "sendMessage"] },
  failed: { icon: "cloud-offline", tone: "danger", steps: ["callAgain", "sendMessage"] },
  notConnected: { icon: "videocam-off", tone: "warning", steps: ["callAgain", "sendMessage"] },
  answerFailed: { icon: "mic-off", tone: "warning", steps: ["sendMessage", "callAgain"] },
  offline: { icon: "cloud-offline", tone: "warning", steps: ["callAgain"] },
  unavailable: { icon: "videocam-off", tone: "neutral", steps: [] },
  alreadyInCall: { icon: "call", tone: "warning", steps: ["callAgain"] },
  rateLimited: { icon: "time", tone: "warning", steps: ["sendMessage"] },
  microphoneDenied: { icon: "mic-off", tone: "warning", steps: ["openSettings", "callAgain"] },
};

interface Props {
  call: CallState;
  outcome: ShownOutcome;
  peerName: string;
}

export function CallEndedScreen({ call, outcome, peerName }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useAdapters();
  const openTarget = useOpenTarget();
  const { chatId, peer, connectedAtMs, endedAtMs } = call;
  const { icon, tone, steps } = OUTCOME_VIEWS[outcome];
  const duration = formatCallDuration(connectedAtMs && endedAtMs ? endedAtMs - connectedAtMs : 0);

  useEffect(() => {
    const delayMs = AUTO_CLOSE_DELAYS_MS[outcome];
    if (delayMs === undefined) return;
    const timer = setTimeout(() => dispatch(callClosed()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, outcome]);

  const redialPeer = () => dispatch(callRequested({ chatId, peer }));
  function openChat() {
    dispatch(callClosed());
    openTarget({ screen: "Chat", chatId });
  }
  const buttons = {
    callAgain: { icon: "videocam", label: t("calls.callAgain"), onPress: redialPeer },
    callBack: { icon: "videocam", label: t("calls.callBack"), onPress: redialPeer },
    sendMessage: { icon: "chatbubble", label: t("calls.sendMessage"), onPress: openChat },
    openSettings: {
      icon: "settings",
      label: t("common.openSettings"),
      onPress: openSystemSettings,
    },
  } as const;

  return (
    <StateView
      artwork={
        <PeerPortrait peer={peer} badge={<IconTile icon={icon} tone={tone} size={44} isRound />} />
      }
      title={t(`calls.outcomes.${outcome}.title`)}
      message={t(`calls.outcomes.${outcome}.message`, { name: peerName, duration })}
    >
      {steps.map((step, index) => (
        <Button
          key={step}
          size="large"
          variant={index === 0 ? "primary" : "secondary"}
          {...buttons[step]}
        />
      ))}
      <Button variant="ghost" label={t("common.close")} onPress={() => dispatch(callClosed())} />
    </StateView>
  );
}
