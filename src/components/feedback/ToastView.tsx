import { useIsFocused } from "@react-navigation/native";
import { useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ToastContext, useFeedback } from "../../hooks/feedback";
import { Tap } from "../tap/Tap";
import { Type } from "../type/Type";

/** An Undo is not offered over a form, where it would change the record under the user's hands. */
type Props = { overForm: boolean };

/** The current toast, drawn by the screen in view so that it sits above that screen's own bars. */
export const ToastView = ({ overForm }: Props): ReactNode => {
  const { t } = useTranslation();
  const current = useContext(ToastContext);
  const { toast, attempt } = useFeedback();
  const focused = useIsFocused();
  if (!current || !focused || (overForm && current.undo)) return null;

  const undo = async (): Promise<void> => {
    toast(null);
    await current.undo?.();
    toast({ message: t("common.undone") });
  };
  return (
    <View role="status" className="absolute inset-x-4 bottom-3 min-h-12 flex-row items-center bg-text">
      <Type size="small" tone="ground" className="flex-1 px-3 py-2">
        {current.message}
      </Type>
      {current.undo && (
        <Tap
          label={t("common.undo")}
          onPress={() => attempt(undo)}
          className="justify-center self-stretch px-3"
        >
          <Type size="small" strong tone="ground" className="uppercase">
            {t("common.undo")}
          </Type>
        </Tap>
      )}
    </View>
  );
};
