import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "../../components/Notice";
import { connectSocket } from "../../realtime/connection";
import { selectIsOffline } from "../../store/connectionSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";

/** Goes under the header of a screen that shows saved content while offline. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;
  return (
    <View style={[contentColumn, { paddingHorizontal: spacing.lg, paddingBottom: spacing.md }]}>
      <Notice
        icon="cloud-offline-outline"
        title={t("states.offlineTitle")}
        message={message ?? t("states.showingSaved")}
        action={{ label: t("common.retry"), onPress: () => dispatch(connectSocket()) }}
      />
    </View>
  );
}
