import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { PipeSummary } from "../../components/pipe-item/PipeSummary";
import { Tap } from "../../components/tap/Tap";
import { Type } from "../../components/type/Type";
import { useClockValue } from "../../hooks/clock";
import { isAvailable } from "../../rules/rotation";
import type { PipeRow } from "../../services/pipe-views";
import type { Navigation } from "../../types/routes";

type Props = { pipe: PipeRow; onOpen: (id: string) => void };

/** The head of the rotation: the first Ready pipe, or else the one that will be ready soonest. */
export const UpNext = ({ pipe, onOpen }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const ready = useClockValue((now) => isAvailable(pipe, now));
  return (
    <View testID="up-next" className="mb-3 gap-3 border-2 border-accent p-3">
      <Type role="heading" size="small" strong tone="accent" className="uppercase">
        {t(ready ? "pipes.upNext" : "pipes.soonestReady")}
      </Type>
      <Tap testID="pipe" onPress={() => onOpen(pipe.id)}>
        <PipeSummary pipe={pipe} />
      </Tap>
      <Button
        kind="primary"
        label={t("sessions.log")}
        onPress={() => navigation.navigate("SessionEditor", { pipeId: pipe.id })}
      />
    </View>
  );
};
