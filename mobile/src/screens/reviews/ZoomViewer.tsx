import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { mediaColors } from "../../theme/colors";
import { AppearanceContext } from "../../theme/useTheme";

const BUTTON_SCALE = 2.5;
const MAX_SCALE = 6;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Shows `children` full screen, to be pinched and dragged. */
export function ZoomViewer({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    }),
  );

  function toggleZoom() {
    scale.set(withTiming(scale.get() > 1 ? 1 : BUTTON_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <AppearanceContext value="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top }]}>
          <Header title={title} onBack={onClose}>
            <IconButton icon="search" label={t("review.zoom")} onPress={toggleZoom} />
          </Header>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.canvas}>
              <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
            </View>
          </GestureDetector>
        </GestureHandlerRootView>
      </AppearanceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: mediaColors.background },
  canvas: { flex: 1, overflow: "hidden" },
});
