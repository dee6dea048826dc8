import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmailAddress } from "../../components/EmailAddress";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";

export function EmailRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useMe();
  return (
    <Touchable onPress={() => navigation.navigate("ChangeEmail")}>
      <Row gap="md" style={styles.row}>
        <Icon name="mail-outline" size={20} color="textMuted" />
        <Column isFlexible>
          <Text>{t("emailChange.title")}</Text>
          {email && <EmailAddress email={email} />}
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
