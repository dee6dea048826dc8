import { useNavigation } from "@react-navigation/native";

import { useMe } from "../../store/hooks";

/** Returns a function that opens a post for a helper, or the list of its own posts for a family. */
export function useOpenJobPost() {
  const navigation = useNavigation();
  const isFamily = useMe().role === "family";
  return (jobPostId: string) => {
    if (isFamily) navigation.navigate("JobPosts");
    else navigation.navigate("JobPostDetail", { jobPostId }, { pop: true });
  };
}
