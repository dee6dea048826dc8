import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useSearchUsersInfiniteQuery } from "../../api/moderation";
import { Chip } from "../../components/Chip";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { TextField } from "../../components/TextField";
import { Touchable } from "../../components/Touchable";
import type { ScreenProps } from "../../navigation/types";
import { contentColumn, spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { UserIdentity } from "./UserIdentity";

const PREFIX_DEBOUNCE_MS = 250;
const GROUPS = ["all", "family", "helper", "suspended"] as const;

export function UsersScreen({ navigation }: ScreenProps<"Users">) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [prefix, setPrefix] = useState("");
  const [group, setGroup] = useState<(typeof GROUPS)[number]>("all");
  const query = useSearchUsersInfiniteQuery({ prefix, group });

  useEffect(() => {
    const timer = setTimeout(() => setPrefix(searchText.trim()), PREFIX_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  function clearSearch() {
    setSearchText("");
    setGroup("all");
  }

  return (
    <Screen>
      <Header title={t("more.Users")} onBack={navigation.goBack} />
      <OfflineNotice />
      <Column style={contentColumn}>
        <Column style={styles.search}>
          <TextField
            icon="search"
            label={t("users.search")}
            placeholder={t("users.searchPlaceholder")}
            value={searchText}
            onChangeText={setSearchText}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
          />
        </Column>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {GROUPS.map((value) => (
            <Chip
              key={value}
              label={t(`users.groups.${value}`)}
              isSelected={value === group}
              onPress={() => setGroup(value)}
            />
          ))}
        </ScrollView>
      </Column>
      <PagedList
        // The previous results stay while the next ones load, unless that fails.
        query={{ ...query, currentData: query.isFetching ? query.data : query.currentData }}
        getKey={({ user }) => user.id}
        layout="flat"
        renderItem={(account) => (
          <Touchable
            style={styles.row}
            onPress={() => navigation.navigate("UserDetail", { userId: account.user.id })}
          >
            <UserIdentity account={account} hasChevron />
          </Touchable>
        )}
        empty={
          <StateView
            icon="search"
            title={t("users.emptyTitle")}
            message={t("users.emptyMessage")}
            action={{ label: t("users.showAll"), onPress: clearSearch }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.sm },
});
