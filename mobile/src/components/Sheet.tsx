import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  type Dispatch,
  type SetStateAction,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { SheetPanel, type SheetPanelProps } from "./SheetPanel";

/** The panels of nested sheets by id, in the order of opening. */
type NestedPanels = Record<string, SheetPanelProps>;
type SetNestedPanels = Dispatch<SetStateAction<NestedPanels>>;

const SetNestedPanelsContext = createContext<SetNestedPanels | null>(null);

/** A bottom sheet. To open one from another, nest it: iOS presents no sibling modals. */
export function Sheet({ isVisible, ...panel }: SheetPanelProps & { isVisible: boolean }) {
  const setNestedPanels = useContext(SetNestedPanelsContext);
  // A modal would cover a screen that opens above its own, such as the paywall.
  const isScreenFocused = useIsScreenFocused();
  if (!isVisible || !isScreenFocused) return null;
  if (setNestedPanels) return <NestedSheet panel={panel} setNestedPanels={setNestedPanels} />;
  return <SheetModal panel={panel} />;
}

/**
 * The one native modal of a sheet and its nested sheets. When two nested modals unmount together,
 * iOS dismisses only the inner one, and the empty outer one then takes every touch.
 */
function SheetModal({ panel }: { panel: SheetPanelProps }) {
  const [nestedPanels, setNestedPanels] = useState<NestedPanels>({});
  const topPanel = Object.values(nestedPanels).at(-1) ?? panel;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={topPanel.title}
      onRequestClose={topPanel.onClose}
    >
      <GestureHandlerRootView>
        <SetNestedPanelsContext value={setNestedPanels}>
          {Object.entries({ root: panel, ...nestedPanels }).map(([id, props]) => (
            <View key={id} aria-hidden={props !== topPanel} style={StyleSheet.absoluteFill}>
              <SheetPanel {...props} />
            </View>
          ))}
        </SetNestedPanelsContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Shows `panel` in the enclosing `SheetModal` while mounted. */
function NestedSheet({
  panel,
  setNestedPanels,
}: {
  panel: SheetPanelProps;
  setNestedPanels: SetNestedPanels;
}) {
  const id = useId();

  useLayoutEffect(() => {
    setNestedPanels((panels) => ({ ...panels, [id]: panel }));
  }, [id, panel, setNestedPanels]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setNestedPanels((panels) =>
        Object.fromEntries(Object.entries(panels).filter(([panelId]) => panelId !== id)),
      );
  }, [id, setNestedPanels]);

  return null;
}

/** Like `useIsFocused`, but true outside a navigator. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        navigation?.addListener("focus", listener),
        navigation?.addListener("blur", listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
