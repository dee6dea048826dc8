import { useNavigation } from "@react-navigation/native";

import { showPaywall } from "../../api/globalErrors";
import { useAppDispatch, useMe } from "../../store/hooks";

/** Returns a function that opens the form. A paywalled family sees the paywall before it types. */
export function useOpenJobPostForm() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPaywalled = useMe().family?.entitlement === "paywalled";

  return async (jobPostId?: string): Promise<void> => {
    if (isPaywalled && !(await dispatch(showPaywall()))) return;
    navigation.navigate("JobPostForm", { jobPostId });
  };
}
