import { useTranslation } from "react-i18next";

import { useSetListingPauseMutation } from "../../api/helperProfile";
import { Notice } from "../../components/Notice";
import type { Hire } from "../../domain/hires";
import { useMe } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";

/** Reminds a helper whose hire has ended that her listing is paused. */
export function ResumeListingNotice({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const { helper } = useMe();
  const showErrorToast = useErrorToast();
  const [setListingPause] = useSetListingPauseMutation();
  if (hire.status !== "ended" || !helper?.isPaused) return null;

  const resumeListing = () => setListingPause({ isPaused: false }).unwrap().catch(showErrorToast);
  return (
    <Notice
      icon="pause-circle-outline"
      message={t("hires.pause.stillPaused")}
      action={{ label: t("hires.pause.resume"), onPress: resumeListing }}
    />
  );
}
