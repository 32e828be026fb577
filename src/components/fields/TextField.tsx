import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { Bound } from "./bound";
import { Field } from "./Field";
import { Input, type InputProps } from "./Input";

const KINDS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  notes: { multiline: true },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  whole: { inputMode: "numeric", selectTextOnFocus: true },
} satisfies Record<string, Partial<InputProps>>;

type Props<Values extends FieldValues, Parsed> = Bound<Values, Parsed, string> & {
  kind: keyof typeof KINDS;
  unit?: string;
  autoFocus?: boolean;
  onType?: () => void;
};

/** A form's text, or a number that stays text while it is typed. */
export const TextField = <Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  kind,
  onType,
  ...input
}: Props<Values, Parsed>): ReactNode => {
  const { field, fieldState } = useController({ control, name });
  const type = (text: string): void => {
    field.onChange(text);
    onType?.();
  };
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...KINDS[kind]}
        {...input}
        ref={field.ref}
        value={field.value}
        onChangeText={type}
        invalid={fieldState.invalid}
      />
    </Field>
  );
};
