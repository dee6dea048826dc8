import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Header } from "./Header";
import { IconButton } from "./IconButton";
import { mediaColors } from "../theme/colors";
import { spacing } from "../theme/spacing";
import { AppearanceContext } from "../theme/useTheme";

const BUTTON_SCALE = 2.5;
const MAX_SCALE = 6;

interface Props {
  title: string;
  onClose: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Shows `children` full screen, to be pinched, dragged and double-tapped. */
export function ZoomViewer({ title, onClose, actions, footer, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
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

  function toggleZoom() {
    "worklet";
    scale.set(withTiming(scale.get() > 1 ? 1 : BUTTON_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  /** Keeps the edges of the enlarged content from passing the window's. */
  function moveContent(changeX: number, changeY: number) {
    "worklet";
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflowRatio, height * overflowRatio));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveContent(0, 0);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveContent(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => toggleZoom()),
  );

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
            {actions}
          </Header>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.canvas}>
              <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
            </View>
          </GestureDetector>
          {footer && <View style={[styles.footer, { bottom: insets.bottom }]}>{footer}</View>}
        </GestureHandlerRootView>
      </AppearanceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: mediaColors.background },
  canvas: { flex: 1, overflow: "hidden" },
  footer: { position: "absolute", left: 0, right: 0, padding: spacing.lg },
});
