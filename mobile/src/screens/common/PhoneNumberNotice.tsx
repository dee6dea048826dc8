import { type Control, type FieldPathByValue, type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { containsPhoneNumber } from "../../domain/phoneNumbers";

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** Warns while the form field `name`, which every helper can read, contains a phone number. */
export function PhoneNumberNotice<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const text: string = useWatch({ control, name });
  if (!containsPhoneNumber(text)) return null;
  return <Notice icon="call-outline" message={t("jobs.phoneWarning")} />;
}
