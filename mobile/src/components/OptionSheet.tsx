import type { IconName } from "./Icon";
import { ChoiceRow, ListGroup } from "./List";
import { Sheet } from "./Sheet";

interface Props<Value> {
  isVisible: boolean;
  title: string;
  options: { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of `options` and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>) {
  function selectOption(selectedValue: Value) {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ChoiceRow
            key={optionValue}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
