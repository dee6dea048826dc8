import type { Language } from "../../api/types";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { touchTargets } from "../../theme/spacing";
import { useReadAloud } from "./useReadAloud";

const ICON_SIZE = 20;

export function ReadAloudButton({ text, language }: { text: string; language: Language }) {
  const { icon, label, onPress } = useReadAloud(text, language);
  return (
    <Touchable aria-label={label} hitSlop={(touchTargets.min - ICON_SIZE) / 2} onPress={onPress}>
      <Icon name={icon} size={ICON_SIZE} color="primary" />
    </Touchable>
  );
}
