import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "../button/IconButton";
import { OptionSheet } from "../sheet/OptionSheet";
import type { Bound } from "./bound";
import { Field } from "./Field";
import { Input } from "./Input";
import { Select } from "./Select";

type Props<Values extends FieldValues, Parsed> = Bound<Values, Parsed, string> & {
  usual: readonly string[];
  pictureOf?: (name: string) => ReactNode;
  onPick?: (name: string) => void;
};

/** A name from a list of usual ones or, after "Other", a typed one. */
export const PickOrType = <Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  usual,
  pictureOf,
  onPick,
}: Props<Values, Parsed>): ReactNode => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;
  const [open, setOpen] = useState(false);
  const [other, setOther] = useState(false);
  const typing = other || (value !== "" && !usual.includes(value));

  const type = (text: string): void => {
    setOther(true);
    field.onChange(text);
  };
  const pick = (picked: string | null): void => {
    if (picked === null) return type(typing ? value : "");
    setOther(false);
    field.onChange(picked);
    onPick?.(picked);
  };

  return (
    <>
      {typing ? (
        <Field label={label} error={fieldState.error?.message}>
          <Input
            ref={field.ref}
            label={label}
            autoCapitalize="words"
            autoFocus={other}
            value={value}
            onChangeText={type}
            invalid={fieldState.invalid}
            trailing={
              <IconButton
                icon="down"
                label={t("common.chooseFromList", { label })}
                onPress={() => setOpen(true)}
              />
            }
          />
        </Field>
      ) : (
        <Select label={label} value={value} placeholder={t("common.notSet")} onPress={() => setOpen(true)} />
      )}
      {open && (
        <OptionSheet
          title={label}
          options={[
            ...usual.map((each) => ({ value: each, label: each, picture: pictureOf?.(each) })),
            { value: null, label: t("common.other") },
          ]}
          value={typing ? null : value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
