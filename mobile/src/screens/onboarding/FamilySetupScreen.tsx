import { useTranslation } from "react-i18next";

import { useSession } from "../../auth/useSession";
import { Screen, ScrollBody } from "../../components/Screen";
import {
  FamilyProfileFields,
  FamilyProfileFooter,
  useFamilyProfileForm,
} from "../common/FamilyProfileForm";
import { PhoneNumberNotice } from "../common/PhoneNumberNotice";
import { StepHeading } from "../common/StepHeading";
import { SetupHeader } from "./SetupHeader";

/** This screen replaces the tabs until a family has a name and a district. */
export function FamilySetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const form = useFamilyProfileForm();
  return (
    <Screen footer={<FamilyProfileFooter form={form} label={t("common.continue")} />}>
      <SetupHeader icon="home" exitAction={{ label: t("settings.signOut"), onPress: signOut }} />
      <ScrollBody>
        <StepHeading title={t("familyProfile.setupTitle")} message={t("familyProfile.audience")} />
        <FamilyProfileFields form={form} />
        <PhoneNumberNotice control={form.control} name="householdNote" />
      </ScrollBody>
    </Screen>
  );
}
