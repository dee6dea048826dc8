import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "../../components/List";
import type { Hire } from "../../domain/hires";
import { EndHireSheet } from "../common/EndHireSheet";
import { NoticeSheet } from "./NoticeSheet";

/** The two ways to end an active hire: with notice, or today. */
export function EndingActions({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"notice" | "end" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        {!hire.notice && (
          <ListRow
            icon="hourglass-outline"
            label={t("notice.give")}
            onPress={() => setOpenSheet("notice")}
          />
        )}
        <ListRow
          isDestructive
          icon="close-circle-outline"
          label={t("hires.end.action")}
          onPress={() => setOpenSheet("end")}
        />
      </ListGroup>
      {openSheet === "notice" && <NoticeSheet hire={hire} onClose={closeSheet} />}
      <EndHireSheet isVisible={openSheet === "end"} hire={hire} onClose={closeSheet} />
    </>
  );
}
