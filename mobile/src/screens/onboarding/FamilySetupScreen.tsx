import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSession } from "../../auth/useSession";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { spacing } from "../../theme/spacing";
import {
  FamilyProfileFields,
  FamilyProfileFooter,
  useFamilyProfileForm,
} from "../common/FamilyProfileForm";
import { PhoneNumberNotice } from "../common/PhoneNumberNotice";
import { StepHeading } from "./OnboardingStep";

/** This screen replaces the tabs until a family has a name and a district. */
export function FamilySetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const form = useFamilyProfileForm();
  return (
    <Screen footer={<FamilyProfileFooter form={form} label={t("common.continue")} />}>
      <ScrollBody>
        <Column gap="sm">
          <Row style={styles.header}>
            <IconTile icon="home" size={56} />
            <Button variant="ghost" label={t("settings.signOut")} onPress={signOut} />
          </Row>
          <StepHeading
            title={t("familyProfile.setupTitle")}
            message={t("familyProfile.audience")}
          />
        </Column>
        <FamilyProfileFields form={form} />
        <PhoneNumberNotice control={form.control} name="householdNote" />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between", paddingTop: spacing.md },
});
