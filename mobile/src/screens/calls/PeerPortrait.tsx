import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Avatar } from "../../components/Avatar";
import type { CallState } from "../../store/callSlice";
import { darkPalette } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";

const AVATAR_SIZE = 120;
const PULSE_DURATION_MS = 1600;

interface Props {
  peer: CallState["peer"];
  isPulsing?: boolean;
  /** Drawn over the lower right of the avatar. */
  badge?: ReactNode;
}

export function PeerPortrait({ peer, isPulsing, badge }: Props) {
  return (
    <View style={styles.halo}>
      {isPulsing && <Pulse />}
      <Avatar user={peer} size={AVATAR_SIZE} />
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

function Pulse() {
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.4 * progress.get() }],
  }));
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
    return () => cancelAnimation(progress);
  }, [progress]);
  return <Animated.View style={[styles.pulse, pulseStyle]} />;
}

const styles = StyleSheet.create({
  halo: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: darkPalette.accent },
  pulse: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: darkPalette.primary,
  },
  badge: { position: "absolute", right: -spacing.xs, bottom: -spacing.xs },
});
