import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { mediaColors } from "../../theme/colors";

function getScrimColor(opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return mediaColors.background + alphaByte.toString(16).padStart(2, "0");
}

/** Keeps the status bar readable over a bright video. */
export function StatusBarScrim() {
  return (
    <LinearGradient
      colors={[
        getScrimColor(0.7),
        getScrimColor(0.58),
        getScrimColor(0.28),
        getScrimColor(0.07),
        getScrimColor(0),
      ]}
      locations={[0, 0.3, 0.55, 0.8, 1]}
      style={styles.statusBar}
    />
  );
}

/** Darkens the video behind its parent's text, whatever that text's height, and fades out above. */
export function CaptionScrim() {
  return (
    <>
      <LinearGradient
        colors={[
          getScrimColor(0),
          getScrimColor(0.06),
          getScrimColor(0.22),
          getScrimColor(0.5),
          getScrimColor(0.68),
        ]}
        locations={[0, 0.24, 0.47, 0.76, 1]}
        style={styles.fade}
      />
      <LinearGradient
        colors={[getScrimColor(0.68), getScrimColor(0.88), getScrimColor(1)]}
        locations={[0, 0.32, 1]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statusBar: { position: "absolute", top: 0, width: "100%", height: 124, pointerEvents: "none" },
  fade: { position: "absolute", bottom: "100%", width: "100%", height: 120 },
});
