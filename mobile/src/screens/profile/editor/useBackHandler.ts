import { useNavigation, usePreventRemove } from "@react-navigation/native";

/** While `isEnabled`, Android's back button and iOS's back gesture call `onBack` instead. */
export function useBackHandler(isEnabled: boolean, onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === "GO_BACK" || action.type === "POP") onBack();
    else navigation.dispatch(action);
  });
}
