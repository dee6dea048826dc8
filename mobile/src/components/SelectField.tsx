import { Field, FieldBox, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends FieldProps {
  valueLabel: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({ valueLabel, placeholder, icon, onPress, ...fieldProps }: Props) {
  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}, ${valueLabel ?? placeholder}`} onPress={onPress}>
        <FieldBox hasError={Boolean(fieldProps.error)}>
          {icon && <Icon name={icon} size={20} color="textMuted" />}
          <Text color={valueLabel ? "text" : "textFaint"} style={{ flex: 1 }}>
            {valueLabel ?? placeholder}
          </Text>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </FieldBox>
      </Touchable>
    </Field>
  );
}
