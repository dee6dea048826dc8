import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "../../components/Header";
import { Screen, ScrollBody } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { DiscardGuard } from "../common/DiscardGuard";
import {
  FamilyProfileFields,
  FamilyProfileFooter,
  useFamilyProfileForm,
} from "../common/FamilyProfileForm";
import { PhoneNumberNotice } from "../common/PhoneNumberNotice";

export function FamilyProfileScreen({ navigation }: ScreenProps<"FamilyProfile">) {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useFamilyProfileForm();

  // The screen navigates in an effect, after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (!form.isSaved) return;
    showToast(t("familyProfile.saved"));
    navigation.goBack();
  }, [form.isSaved, navigation, showToast, t]);

  return (
    <Screen footer={<FamilyProfileFooter form={form} label={t("common.save")} />}>
      <Header title={t("familyProfile.title")} onBack={navigation.goBack} />
      <ScrollBody>
        <Text color="textMuted">{t("familyProfile.audience")}</Text>
        <FamilyProfileFields form={form} />
        <PhoneNumberNotice control={form.control} name="householdNote" />
      </ScrollBody>
      <DiscardGuard hasChanges={form.isDirty && !form.isSaved} />
    </Screen>
  );
}
