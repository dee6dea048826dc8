import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Stack";
import { spacing, touchTargets } from "../../theme/spacing";
import { useHeaderStyle } from "../../components/Header";

interface Props {
  icon: IconName;
  /** Leaves the step without an answer. */
  exitAction: { label: string; onPress: () => unknown };
}

/** The header of a family's first steps after sign-in, which have no screen to go back to. */
export function SetupHeader({ icon, exitAction }: Props) {
  return (
    <Row style={[useHeaderStyle(), styles.header]}>
      <IconTile icon={icon} size={touchTargets.min} />
      <Button variant="ghost" {...exitAction} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between", paddingRight: spacing.xs },
});
