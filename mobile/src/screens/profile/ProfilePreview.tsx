import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { profileViewsApi } from "../../api/profileViews";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { contentColumn, radii } from "../../theme/spacing";
import { HelperProfileBody } from "../discover/HelperProfileBody";
import { QueryView } from "../common/QueryView";

/** The signed-in helper's profile as families see it. `children` scroll with it. */
export function ProfilePreview({ children }: { children?: ReactNode }) {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height="55%" radius={radii.xl} />
      <SkeletonBlock width="45%" height={28} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={56} radius={radii.md} />
    </Skeleton>
  );
  return (
    <QueryView query={profileViewsApi.useGetProfilePreviewQuery()} skeleton={skeleton}>
      {(helper) => (
        <View style={styles.frame}>
          <HelperProfileBody helper={helper}>{children}</HelperProfileBody>
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...contentColumn,
    flex: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    overflow: "hidden",
  },
});
