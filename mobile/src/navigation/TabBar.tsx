import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CountBadge } from "../components/Badge";
import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { useUnreadMessageCount } from "../screens/chats/useUnreadMessageCount";
import { useOpenReportCount } from "../screens/moderation/useOpenReportCount";
import { useUnreadNotificationCount } from "../screens/notifications/useUnreadNotificationCount";
import { usePendingReviewCount } from "../screens/reviews/usePendingReviewCount";
import { useUnansweredSupportCount } from "../screens/support/useUnansweredSupportCount";
import { touchTargets } from "../theme/spacing";
import { AppearanceContext, useTheme } from "../theme/useTheme";
import type { TabName } from "./types";

const TAB_ICONS = {
  Discover: "compass",
  Shortlist: "heart",
  Chats: "chatbubbles",
  Tasks: "checkmark-circle",
  Jobs: "briefcase",
  Profile: "person-circle",
  Overview: "stats-chart",
  Reviews: "shield-checkmark",
  Reports: "flag",
  Support: "chatbubbles",
  More: "grid",
} as const;

/** A screen over video makes the bar dark by setting its tab's `tabBarStyle` option. */
export function TabBar(props: BottomTabBarProps) {
  const themeMode = useContext(AppearanceContext);
  const focusedRoute = props.state.routes[props.state.index];
  const isOverVideo = focusedRoute && props.descriptors[focusedRoute.key]?.options.tabBarStyle;
  return (
    <AppearanceContext value={isOverVideo ? "dark" : themeMode}>
      <TabBarContent {...props} />
    </AppearanceContext>
  );
}

function TabBarContent({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const badgeCounts: Partial<Record<TabName, number>> = {
    Chats: useUnreadMessageCount(),
    Reviews: usePendingReviewCount(),
    Reports: useOpenReportCount(),
    Support: useUnansweredSupportCount(),
    More: useUnreadNotificationCount(),
  };

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: isDark ? colors.background : colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name.replace(/Tab$/, "") as TabName;
        const isFocused = index === state.index;
        const color = isFocused ? "primary" : "textMuted";

        function openTab() {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isFocused) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={openTab}
            style={styles.tab}
          >
            <Icon
              name={isFocused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="tabLabel"
              color={color}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
            <CountBadge count={badgeCounts[name] ?? 0} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: touchTargets.large,
    alignItems: "center",
    gap: 2,
    paddingTop: 8,
    paddingBottom: 4,
  },
  badge: { position: "absolute", top: 2, left: "56%" },
});
