import { Chip } from "../../components/Chip";
import type { GuideEntry } from "../../domain/guides";

interface Props {
  guideChildren: GuideEntry[];
  /** A press on the selected child changes the value to null. */
  value: string | null;
  onChange: (childId: string | null) => void;
}

export function ChildChips({ guideChildren, value, onChange }: Props) {
  return guideChildren.map(({ id, name }) => (
    <Chip
      key={id}
      label={name}
      icon="happy-outline"
      isSelected={id === value}
      onPress={() => onChange(id === value ? null : id)}
    />
  ));
}
