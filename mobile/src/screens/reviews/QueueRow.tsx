import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../theme/spacing";

interface Props {
  user: ComponentProps<typeof Avatar>["user"];
  name: string;
  badge?: ReactNode;
  description: string;
  footnote: string;
  onPress: () => void;
}

/** One user in an admin's queue. */
export function QueueRow({ user, name, badge, description, footnote, onPress }: Props) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <Avatar user={user} size={48} />
        <Column isFlexible>
          <Row isWrapping style={styles.heading}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            {badge}
          </Row>
          <Text variant="caption" numberOfLines={1}>
            {description}
          </Text>
          <Text variant="footnote" color="textMuted">
            {footnote}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, minHeight: 76 },
  heading: { rowGap: 0 },
});
