import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import type { ScreenProps } from "../../navigation/types";
import { BlockSheet } from "./BlockSheet";
import { POLICE_NUMBER } from "./hotlines";
import { useDialNumber } from "./useDialNumber";

export function ReportSentScreen({ navigation, route }: ScreenProps<"ReportSent">) {
  const { targetId, targetName: name } = route.params;
  const { t } = useTranslation();
  const dialNumber = useDialNumber();
  const [isBlockSheetVisible, setIsBlockSheetVisible] = useState(false);

  const footer = (
    <>
      <Button size="large" label={t("common.done")} onPress={navigation.goBack} />
      <Button
        variant="ghost"
        icon="ban-outline"
        label={t("block.alsoAction", { name })}
        onPress={() => setIsBlockSheetVisible(true)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StateView
        icon="shield-checkmark"
        tone="success"
        title={t("report.sentTitle")}
        message={t("report.sentMessage")}
      >
        <ListGroup>
          <ListRow
            leading={<IconTile icon="eye-off" />}
            label={t("report.hiddenTitle", { name })}
            description={t("report.hiddenMessage")}
          />
          <ListRow
            leading={<IconTile icon="people" tone="blue" />}
            label={t("report.reviewTitle")}
            description={t("report.reviewMessage")}
          />
          <ListRow
            leading={<IconTile icon="call" tone="danger" />}
            label={t("safety.inDanger")}
            description={t("safety.callPolice", { number: POLICE_NUMBER })}
            onPress={() => dialNumber(POLICE_NUMBER)}
          />
        </ListGroup>
      </StateView>
      <BlockSheet
        isVisible={isBlockSheetVisible}
        userId={targetId}
        name={name}
        onBlocked={navigation.goBack}
        onClose={() => setIsBlockSheetVisible(false)}
      />
    </Screen>
  );
}
