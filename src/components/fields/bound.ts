import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** The props that tie a control to the form field of that `name`, which must hold a `Value`. */
export type Bound<Values extends FieldValues, Input, Value> = {
  control: Control<Values, unknown, Input>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string | false;
};
