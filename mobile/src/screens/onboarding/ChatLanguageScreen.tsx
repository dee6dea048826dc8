import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "../../api/types";
import { Button } from "../../components/Button";
import { ChoiceRow, ListGroup, ListRow } from "../../components/List";
import { LANGUAGES, UI_LANGUAGES } from "../../domain/languages";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppSelector } from "../../store/hooks";
import { buildLanguageOption } from "../common/UiLanguageSheet";
import { OnboardingStep } from "./OnboardingStep";

export function ChatLanguageScreen({ navigation, route }: SignedOutScreenProps<"ChatLanguage">) {
  const { t } = useTranslation();
  const uiLang = useAppSelector((state) => state.preferences.uiLang);
  const [chatLang, setChatLang] = useState<Language>(uiLang);
  const [isExpanded, setIsExpanded] = useState(false);
  // The preselected language comes first, so that it is visible without scrolling.
  const languages = new Set([uiLang, ...(isExpanded ? LANGUAGES : UI_LANGUAGES)]);

  return (
    <OnboardingStep
      step="chatLanguage"
      title={t("onboarding.chatLanguageTitle")}
      message={t("onboarding.chatLanguageMessage")}
      footer={
        <Button
          size="large"
          label={t("common.continue")}
          onPress={() => navigation.navigate("Terms", { ...route.params, chatLang })}
        />
      }
    >
      <ListGroup>
        {[...languages].map((language) => {
          const { label, description } = buildLanguageOption(t, language);
          return (
            <ChoiceRow
              key={language}
              label={label}
              description={description}
              isSelected={language === chatLang}
              onPress={() => setChatLang(language)}
            />
          );
        })}
        {!isExpanded && (
          <ListRow
            icon="language-outline"
            label={t("onboarding.moreLanguages")}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </OnboardingStep>
  );
}
