import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { t } from "../locales";
import type { Navigation } from "../types/routes";
import { refusalOf, useFeedback } from "./feedback";
import { useSavingForm, type FormOptions, type SavingForm } from "./form";

/** Closes the editor without asking, by going back or else by `go`. Nothing can be saved from it afterwards. */
export type Finish = (go?: () => void) => void;

type EditorOptions<Values extends FieldValues, Input> = Omit<FormOptions<Values, Input>, "save"> & {
  save: (input: Input, finish: Finish) => Promise<void>;
};

/** A form that fills a screen. Leaving it with changes asks first, and the free limit opens the Paywall over it. */
export const useEditor = <Values extends FieldValues, Input>(
  options: EditorOptions<Values, Input>,
): SavingForm<Values, Input> & { finish: Finish } => {
  const navigation = useNavigation<Navigation>();
  const { ask } = useFeedback();
  const finished = useRef(false);

  // A save that ends after the editor was closed must not go back a second time.
  useEffect(() => {
    finished.current = false;
    return () => void (finished.current = true);
  }, []);

  const finish: Finish = (go = navigation.goBack) => {
    if (finished.current) return;
    finished.current = true;
    go();
  };

  const form = useSavingForm({
    ...options,
    save: async (input: Input) => {
      try {
        if (!finished.current) await options.save(input, finish);
      } catch (error) {
        if (refusalOf(error) !== "limit") throw error;
        navigation.navigate("Paywall", {});
      }
    },
  });

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (finished.current) return leave();
    void ask({
      title: t("common.leave.title"),
      message: t("common.leave.message"),
      choices: [{ label: t("common.leave.discard"), answer: true, kind: "destructive" }],
      cancelLabel: t("common.leave.stay"),
    }).then((discard) => discard && leave());
  });

  return { ...form, finish };
};
