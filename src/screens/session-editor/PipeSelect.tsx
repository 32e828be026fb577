import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../components/badge/StatusChip";
import { Select } from "../../components/fields/Select";
import { PipePicker } from "../../components/pickers/PipePicker";
import { useClockValue } from "../../hooks/clock";
import { useStartAdding } from "../../hooks/subscription";
import { pipeStatus } from "../../rules/rotation";
import type { RestedPipe } from "../../services/pipe-views";

type Props = {
  pipe: RestedPipe | null;
  editing: boolean;
  error: string | undefined;
  onPick: (id: string) => void;
};

export const PipeSelect = ({ pipe, editing, error, onPick }: Props): ReactNode => {
  const { t } = useTranslation();
  const startAdding = useStartAdding();
  const [open, setOpen] = useState(false);
  const ready = useClockValue((now) => !pipe || pipeStatus(pipe, now) === "ready");
  const add = {
    label: t("pipes.add"),
    onPress: () => startAdding({ name: "PipeEditor", params: { pickFor: "SessionEditor" } }),
  };
  return (
    <>
      <Select
        label={t("sessions.pipe")}
        value={pipe?.name}
        placeholder={t(editing ? "common.deleted.pipe" : "sessions.choosePipe")}
        hint={!ready && !editing && t("sessions.notReady")}
        error={error}
        onPress={() => setOpen(true)}
      >
        {pipe && <StatusChip pipe={pipe} />}
      </Select>
      {open && <PipePicker extras={[add]} onPick={onPick} onClose={() => setOpen(false)} />}
    </>
  );
};
