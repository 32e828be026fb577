import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useRef, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";
import { t } from "../locales";
import type { RefusalReason } from "../services/refusal";
import { failureText, refusalOf } from "./feedback";

export type FormOptions<Values extends FieldValues, Input> = {
  schema: ZodType<Input, Values>;
  values: NoInfer<Values>;
  save: (input: Input) => unknown;
  /** What Save waits for before it reads the form. */
  ready?: () => Promise<unknown>;
  /** The field that a refusal's message belongs beside. */
  refusals?: Partial<Record<RefusalReason, Path<NoInfer<Values>>>>;
};

export type SavingForm<Values extends FieldValues, Input> = UseFormReturn<Values, unknown, Input> & {
  /** Sets a field as if the user had. */
  change: <Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) => void;
  submit: () => void;
  /** Why the last attempt saved nothing. */
  failure: string | null;
};

/** Validation, saving and errors for every form. What was typed stays, whatever happens. */
export const useSavingForm = <Values extends FieldValues, Input>({
  schema,
  values,
  save,
  ready,
  refusals,
}: FormOptions<Values, Input>): SavingForm<Values, Input> => {
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Values>,
  });
  const [failure, setFailure] = useState<string | null>(null);
  // A ref, because the second of two quick taps arrives before any state has changed.
  const busy = useRef(false);

  const submit = async (): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    setFailure(null);
    try {
      await ready?.();
      await form.handleSubmit((input) => save(input))();
    } catch (error) {
      const reason = refusalOf(error);
      const field = reason && refusals?.[reason];
      if (field) form.setError(field, { message: failureText(error) });
      else setFailure(failureText(error));
    } finally {
      busy.current = false;
    }
  };

  const { setValue, getFieldState } = form;
  const change: SavingForm<Values, Input>["change"] = useCallback(
    (name, value) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid }),
    [setValue, getFieldState],
  );

  const invalid = Object.keys(form.formState.errors).length > 0;
  return {
    ...form,
    change,
    submit: () => void submit(),
    failure: failure ?? (invalid ? t("errors.fields") : null),
  };
};
