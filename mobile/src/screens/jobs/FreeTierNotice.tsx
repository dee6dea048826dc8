import { useTranslation } from "react-i18next";

import { showPaywall } from "../../api/globalErrors";
import { Notice } from "../../components/Notice";
import { useAppDispatch } from "../../store/hooks";

export function FreeTierNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Notice
      icon="eye-off-outline"
      message={t("jobs.freeTierNotice")}
      action={{ label: t("subscription.subscribe"), onPress: () => dispatch(showPaywall()) }}
    />
  );
}
