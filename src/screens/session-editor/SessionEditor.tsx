import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { ButtonRow } from "../../components/button/ButtonRow";
import { ChoiceField, LEVEL_OPTIONS } from "../../components/fields/ChoiceField";
import { PendingScreen } from "../../components/notice/Pending";
import { EditorScreen } from "../../components/screen/EditorScreen";
import { useEditor } from "../../hooks/editor";
import { useFeedback } from "../../hooks/feedback";
import { useDecimalMark } from "../../hooks/format";
import {
  useDeleteSession,
  useEditSession,
  useLogSession,
  useSessionDraft,
  useUndoSession,
} from "../../hooks/sessions";
import { useSettings } from "../../hooks/settings";
import { useClearTimer } from "../../hooks/timer";
import type { SessionDraft } from "../../services/session-draft";
import type { ScreenProps } from "../../types/routes";
import { changesTo } from "../../validation/fields";
import { sessionForm, sessionValues } from "../../validation/session-form";
import { DrawFields } from "./DrawFields";
import { Extras } from "./Extras";
import { useSaveSession } from "./useSaveSession";

type Props = ScreenProps<"SessionEditor">;

const SessionForm = ({
  title,
  draft,
  route,
  navigation,
}: Props & { title: string; draft: SessionDraft }): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const { unit } = useSettings();
  const { attempt, toast } = useFeedback();
  const saveSession = useSaveSession();
  const logSession = useLogSession();
  const editSession = useEditSession();
  const deleteSession = useDeleteSession();
  const undoSession = useUndoSession();
  const clearTimer = useClearTimer();
  const { id, fromTimer } = route.params;

  const form = useEditor({
    schema: useMemo(() => sessionForm(mark, id ? draft.input : null), [mark, id, draft]),
    values: sessionValues(draft.input, unit, mark),
    refusals: { futureStart: "startedAt" },
    save: async (input, finish) => {
      const saved = await saveSession((answers) =>
        id ? editSession(id, changesTo(draft.input, input), answers) : logSession(input, answers),
      );
      if (!saved) return;
      finish();
      if (fromTimer) attempt(clearTimer);
    },
  });

  const remove = async (sessionId: string): Promise<void> => {
    const undo = await deleteSession(sessionId);
    if (undo.was) toast({ message: t("sessions.deleted"), undo: () => undoSession(undo) });
    form.finish();
  };

  return (
    <EditorScreen title={title} form={form}>
      {id !== undefined && (
        <ButtonRow>
          <Button
            label={t("sessions.again")}
            onPress={() => navigation.replace("SessionEditor", { repeat: id })}
          />
          <Button kind="destructive" label={t("common.delete")} onPress={() => attempt(() => remove(id))} />
        </ButtonRow>
      )}
      <DrawFields control={form.control} draft={draft} request={route.params} />
      <ChoiceField
        control={form.control}
        name="rating"
        label={t("sessions.rating")}
        options={LEVEL_OPTIONS}
        optional
      />
      <Extras form={form} />
    </EditorScreen>
  );
};

export const SessionEditor = (props: Props): ReactNode => {
  const { t } = useTranslation();
  const draft = useSessionDraft(props.route.params);
  const title = t(props.route.params.id ? "sessions.edit" : "sessions.log");
  return draft.data ? (
    <SessionForm {...props} title={title} draft={draft.data} />
  ) : (
    <PendingScreen title={title} reading={draft} />
  );
};
