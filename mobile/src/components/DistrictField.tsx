import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../adapters";
import {
  findNearestDistrict,
  getDistrictName,
  listNeighbourhoodNames,
  searchDistricts,
} from "../domain/districts";
import { Button } from "./Button";
import { toggleValue } from "./Chip";
import type { FieldProps } from "./Field";
import { ChoiceRow, ListGroup } from "./List";
import { Notice } from "./Notice";
import { SelectField } from "./SelectField";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { TextField } from "./TextField";

interface Props extends FieldProps {
  /** District codes. At most one unless `isMultiple`. */
  values: string[];
  isMultiple?: boolean;
  placeholder?: string;
  onChange: (values: string[]) => void;
}

export function DistrictField({ values, isMultiple, placeholder, onChange, ...fieldProps }: Props) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const getName = (code: string) => getDistrictName(code, i18n.language);
  const matchingCodes = searchDistricts(query).map(({ code }) => code);
  // A search keeps its ranking, and the full list is alphabetical.
  if (query === "")
    matchingCodes.sort((first, second) => getName(first).localeCompare(getName(second)));

  function closeSheet() {
    setIsOpen(false);
    setQuery("");
  }

  function selectDistrict(code: string) {
    onChange(isMultiple ? toggleValue(values, code) : [code]);
    if (!isMultiple) closeSheet();
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="location-outline"
        valueLabel={values.map(getName).join(", ") || null}
        placeholder={placeholder ?? t(isMultiple ? "districts.any" : "districts.choose")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        isFullHeight
        title={fieldProps.label}
        onClose={closeSheet}
        footer={isMultiple && <Button label={t("common.done")} onPress={closeSheet} />}
      >
        <TextField
          label={t("districts.search")}
          placeholder={t("districts.searchExample")}
          icon="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        {!isMultiple && query === "" && <LocationSuggestion onConfirm={selectDistrict} />}
        {matchingCodes.length === 0 ? (
          <Text color="textMuted" align="center">
            {t("districts.noMatch")}
          </Text>
        ) : (
          <ListGroup>
            {matchingCodes.map((code) => (
              <ChoiceRow
                key={code}
                label={getName(code)}
                description={listNeighbourhoodNames(code, i18n.language).join(", ") || undefined}
                isMultiple={isMultiple}
                isSelected={values.includes(code)}
                onPress={() => selectDistrict(code)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}

function LocationSuggestion({ onConfirm }: { onConfirm: (code: string) => void }) {
  const { t, i18n } = useTranslation();
  const { locator } = useAdapters();
  // The code is undefined before the request, and null when no position is available.
  const [suggestedCode, setSuggestedCode] = useState<string | null>();

  async function suggestDistrict() {
    const position = await locator.requestPosition();
    setSuggestedCode(position && findNearestDistrict(position).code);
  }

  if (suggestedCode === null)
    return <Notice tone="neutral" icon="location-outline" message={t("districts.noLocation")} />;
  if (suggestedCode) {
    const district = getDistrictName(suggestedCode, i18n.language);
    return (
      <Button
        icon="checkmark"
        label={t("districts.confirm", { district })}
        onPress={() => onConfirm(suggestedCode)}
      />
    );
  }
  return (
    <>
      <Button
        variant="tonal"
        icon="navigate"
        label={t("districts.useLocation")}
        onPress={suggestDistrict}
      />
      <Text variant="footnote" color="textMuted" align="center">
        {t("districts.locationPrivacy")}
      </Text>
    </>
  );
}
