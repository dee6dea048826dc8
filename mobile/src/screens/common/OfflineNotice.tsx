import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "../../components/Notice";
import { connectSocket } from "../../realtime/connection";
import { selectIsOffline } from "../../store/connectionSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";

interface Props {
  message?: string;
  /** Shows the title alone, on a screen that shares its height with the keyboard. */
  isCompact?: boolean;
}

/** A notice under the header of a screen that shows cached content while offline. */
export function OfflineNotice({ message, isCompact = false }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;
  const title = t("states.offlineTitle");
  const texts = isCompact
    ? { message: title }
    : { title, message: message ?? t("states.showingSaved") };
  return (
    <View style={[styles.banner, isCompact && styles.compact]}>
      <Notice
        icon="cloud-offline-outline"
        {...texts}
        action={{ label: t("common.retry"), onPress: () => dispatch(connectSocket()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  compact: { paddingTop: spacing.md },
});
