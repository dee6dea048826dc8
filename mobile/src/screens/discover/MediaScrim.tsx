import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { mediaColors } from "../../theme/colors";

function addOpacity(opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return mediaColors.background + alphaByte.toString(16).padStart(2, "0");
}

/** Keeps the status bar readable over a bright video. */
export function StatusBarScrim() {
  return (
    <LinearGradient
      colors={[
        addOpacity(0.7),
        addOpacity(0.58),
        addOpacity(0.28),
        addOpacity(0.07),
        addOpacity(0),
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
          addOpacity(0),
          addOpacity(0.06),
          addOpacity(0.22),
          addOpacity(0.5),
          addOpacity(0.68),
        ]}
        locations={[0, 0.24, 0.47, 0.76, 1]}
        style={styles.fade}
      />
      <LinearGradient
        colors={[addOpacity(0.68), addOpacity(0.88), addOpacity(1)]}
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
