import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "../../components/Field";
import { OptionSheet } from "../../components/OptionSheet";
import { SelectField } from "../../components/SelectField";

interface Props extends Omit<FieldProps, "label"> {
  /** The month's number, from "1", or an empty string. */
  value: string;
  onChange: (value: string) => void;
}

export function BirthMonthField({ value, onChange, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t("guide.child.birthMonth");
  const options = t("dates.longMonths", { returnObjects: true }).map((name, index) => ({
    value: String(index + 1),
    label: name,
  }));
  return (
    <>
      <SelectField
        {...fieldProps}
        label={label}
        valueLabel={options.find((option) => option.value === value)?.label ?? null}
        placeholder={t("guide.child.chooseMonth")}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
