import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../theme/spacing";
import { POLICE_NUMBER } from "./hotlines";
import { useDialNumber } from "./useDialNumber";

/** "In danger? Call 191", for the inside of a warning `Notice`. */
export function EmergencyLink() {
  const { t } = useTranslation();
  const dialNumber = useDialNumber();
  return (
    <Touchable hitSlop={spacing.lg} onPress={() => dialNumber(POLICE_NUMBER)} style={styles.link}>
      <Text variant="caption" color="warning">
        {t("safety.inDanger")}
      </Text>
      <Text variant="captionStrong" color="warning" style={styles.action}>
        {t("safety.callNumber", { number: POLICE_NUMBER })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  action: { textDecorationLine: "underline" },
});
