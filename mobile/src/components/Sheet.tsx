import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  type Dispatch,
  type ReactNode,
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

import { registerOpenSheet } from "./openSheets";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";

/** Panels by id, in the order of opening. */
type Panels = Record<string, SheetPanelProps>;
type SetPanels = Dispatch<SetStateAction<Panels>>;

const SetPanelsContext = createContext<SetPanels | null>(null);

/** A bottom sheet. To open one from another, nest it: iOS presents no sibling modals. */
export function Sheet({ isVisible, ...panel }: SheetPanelProps & { isVisible: boolean }) {
  const setPanels = useContext(SetPanelsContext);
  // A modal would cover a screen that opens above its own, such as the paywall.
  const isScreenFocused = useIsScreenFocused();
  if (!isVisible || !isScreenFocused) return null;
  if (setPanels) return <HostedSheet panel={panel} setPanels={setPanels} />;
  return <SheetModal panels={{ root: panel }} />;
}

/**
 * Renders the sheets of `children` beside them. Wrap a list in it: Android dismisses a modal whose
 * row is clipped, as happens when the keyboard shrinks the list.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const setOuterPanels = useContext(SetPanelsContext);
  const [panels, setPanels] = useState<Panels>({});
  return (
    <>
      <SetPanelsContext value={setOuterPanels ?? setPanels}>{children}</SetPanelsContext>
      {Object.keys(panels).length > 0 && <SheetModal panels={panels} />}
    </>
  );
}

/**
 * The one native modal of a sheet and its nested sheets. When two nested modals unmount together,
 * iOS dismisses only the inner one, and the empty outer one then takes every touch.
 */
function SheetModal({ panels }: { panels: Panels }) {
  const [nestedPanels, setNestedPanels] = useState<Panels>({});
  const allPanels = { ...panels, ...nestedPanels };
  const topPanel = Object.values(allPanels).at(-1);
  useLayoutEffect(registerOpenSheet, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={topPanel?.title}
      onRequestClose={topPanel?.onClose}
    >
      <GestureHandlerRootView>
        <SetPanelsContext value={setNestedPanels}>
          {Object.entries(allPanels).map(([id, props]) => (
            <View key={id} aria-hidden={props !== topPanel} style={StyleSheet.absoluteFill}>
              <SheetPanel {...props} />
            </View>
          ))}
        </SetPanelsContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Shows `panel` in the enclosing `SheetModal` or `SheetHost` while mounted. */
function HostedSheet({ panel, setPanels }: { panel: SheetPanelProps; setPanels: SetPanels }) {
  const id = useId();

  useLayoutEffect(() => {
    setPanels((panels) => ({ ...panels, [id]: panel }));
  }, [id, panel, setPanels]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setPanels((panels) =>
        Object.fromEntries(Object.entries(panels).filter(([panelId]) => panelId !== id)),
      );
  }, [id, setPanels]);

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
