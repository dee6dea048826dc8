import { useState } from "react";
import { useTranslation } from "react-i18next";

import { meApi } from "../../api/me";
import type { Schemas } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/List";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatTimeAgo } from "../../i18n/dates";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { SignOutSheet } from "./SignOutSheet";

type Session = Schemas["SessionResponse"];

export function DevicesScreen({ navigation }: ScreenProps<"Devices">) {
  const { t } = useTranslation();
  const query = meApi.useListSessionsInfiniteQuery();
  const [signOutDevice] = meApi.useSignOutDeviceMutation();
  const [selectedSession, setSelectedSession] = useState<Session>();
  const closeSheet = () => setSelectedSession(undefined);
  const getName = ({ deviceName }: Session) => deviceName ?? t("devices.unnamed");

  return (
    <Screen>
      <Header title={t("devices.title")} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        query={query}
        layout="grouped"
        getKey={(session) => session.id}
        header={
          <Text variant="caption" color="textMuted">
            {t("devices.hint")}
          </Text>
        }
        renderItem={(session) => (
          <Column testID="device">
            <ListRow
              leading={
                <IconTile icon="phone-portrait" tone={session.isCurrent ? "success" : "neutral"} />
              }
              label={getName(session)}
              description={
                session.isCurrent
                  ? t("devices.current")
                  : t("devices.lastUsed", { timeAgo: formatTimeAgo(t, session.lastUsedAt) })
              }
              trailing={
                <IconButton
                  icon="log-out-outline"
                  label={t("devices.signOut", { name: getName(session) })}
                  onPress={() => setSelectedSession(session)}
                />
              }
            />
          </Column>
        )}
        // The list always holds this phone.
        empty={null}
      />
      <SignOutSheet isVisible={selectedSession?.isCurrent === true} onClose={closeSheet} />
      {selectedSession?.isCurrent === false && (
        <ConfirmActionSheet
          isVisible
          isDestructive
          title={t("devices.signOutTitle", { name: getName(selectedSession) })}
          message={t("devices.signOutMessage")}
          confirmLabel={t("settings.signOut")}
          onConfirm={() => signOutDevice(selectedSession.id).unwrap()}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
