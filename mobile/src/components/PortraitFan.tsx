import { Image } from "expo-image";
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

/** Three illustrated portraits, fanned out. The artwork is about 1.8 times as wide as `height`. */
export function PortraitFan({
  set,
  height = 170,
}: {
  set: keyof typeof PORTRAIT_SETS;
  height?: number;
}) {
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

const styles = StyleSheet.create({
  fan: { alignSelf: "stretch", alignItems: "center" },
  frame: {
    position: "absolute",
    padding: 4,
    borderRadius: radii.lg + 4,
    boxShadow: shadows.raised,
  },
  portrait: { flex: 1, borderRadius: radii.lg },
});
