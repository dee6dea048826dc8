import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import bua from "../../assets/portraits/bua.jpg";
import dao from "../../assets/portraits/dao.jpg";
import fah from "../../assets/portraits/fah.jpg";
import malee from "../../assets/portraits/malee.jpg";
import mali from "../../assets/portraits/mali.jpg";
import nok from "../../assets/portraits/nok.jpg";
import thida from "../../assets/portraits/thida.jpg";
import ton from "../../assets/portraits/ton.jpg";
import { radii, shadows } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";

// Each set is in stacking order: left, right, centre.
const PORTRAIT_SETS = {
  welcome: [thida, malee, mali],
  empty: [malee, ton, nok],
  paywall: [bua, fah, dao],
};

const ASPECT_RATIO = 1.75;
const MIN_FLEXIBLE_HEIGHT = 88;

type PortraitSet = keyof typeof PORTRAIT_SETS;

/** Three illustrated portraits, fanned out to a width of about `height * ASPECT_RATIO`. */
export function PortraitFan({ set, height = 170 }: { set: PortraitSet; height?: number }) {
  const { colors } = useTheme();
  const getSideTransform = (direction: number) => [
    { translateX: direction * height * 0.53 },
    { translateY: height * 0.05 },
    { rotate: `${direction * 8}deg` },
    { scale: 0.82 },
  ];
  const transforms = [getSideTransform(-1), getSideTransform(1), []];
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      {PORTRAIT_SETS[set].map((portrait, index) => (
        <View
          key={index}
          style={[
            styles.frame,
            {
              height,
              width: height * 0.72,
              backgroundColor: colors.surface,
              transform: transforms[index],
            },
          ]}
        >
          <Image source={portrait} style={styles.portrait} />
        </View>
      ))}
    </View>
  );
}

/** A `PortraitFan` that grows into the free height of its column, so that the text below it fits. */
export function FlexiblePortraitFan({ set, maxHeight }: { set: PortraitSet; maxHeight: number }) {
  const [height, setHeight] = useState(MIN_FLEXIBLE_HEIGHT);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setHeight(Math.min(layout.height, layout.width / ASPECT_RATIO))
      }
      style={{ flexGrow: 1, minHeight: MIN_FLEXIBLE_HEIGHT, maxHeight }}
    >
      <View style={styles.anchor}>
        <PortraitFan set={set} height={height} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, right: 0, bottom: 0 },
  fan: { alignSelf: "stretch", alignItems: "center" },
  frame: {
    position: "absolute",
    padding: 4,
    borderRadius: radii.lg + 4,
    boxShadow: shadows.raised,
  },
  portrait: { flex: 1, borderRadius: radii.lg },
});
