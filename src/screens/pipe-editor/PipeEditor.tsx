import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { PickOrType } from "../../components/fields/PickOrType";
import { TextField } from "../../components/fields/TextField";
import { WeightField } from "../../components/fields/WeightField";
import { PendingScreen } from "../../components/notice/Pending";
import { PipeDrawing } from "../../components/pipe-picture/PipeDrawing";
import { RemoveRecord } from "../../components/remove-record/RemoveRecord";
import { EditorScreen } from "../../components/screen/EditorScreen";
import { Section } from "../../components/section/Section";
import { Toggle } from "../../components/toggle/Toggle";
import { useEditor } from "../../hooks/editor";
import { useFeedback } from "../../hooks/feedback";
import { useAmounts, useDecimalMark } from "../../hooks/format";
import { usePhotoTaker } from "../../hooks/photos";
import { useAddPipe, useDeletePipe, useEditPipe, usePipeToEdit } from "../../hooks/pipes";
import { useSettings } from "../../hooks/settings";
import { DIMENSIONS, FILTERS, SHAPES } from "../../rules/pipe-kinds";
import type { PipeRecord } from "../../services/pipe-views";
import type { ScreenProps } from "../../types/routes";
import { changesTo } from "../../validation/fields";
import { pipeForm, pipeValues } from "../../validation/pipe-form";
import { MaterialAndRest } from "./MaterialAndRest";
import { PhotosField } from "./PhotosField";

const shapePicture = (shape: string): ReactNode => (
  <View className="h-12 w-20">
    <PipeDrawing shape={shape} />
  </View>
);

type Props = ScreenProps<"PipeEditor">;

const PipeForm = ({
  title,
  pipe,
  route,
  navigation,
}: Props & { title: string; pipe: PipeRecord | null }): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const amounts = useAmounts();
  const settings = useSettings();
  const { toast } = useFeedback();
  const taker = usePhotoTaker();
  const addPipe = useAddPipe();
  const editPipe = useEditPipe();
  const deletePipe = useDeletePipe();
  const { pickFor } = route.params;

  const form = useEditor({
    schema: pipeForm(mark),
    values: pipeValues(pipe, settings, mark),
    ready: taker.idle,
    save: async (input, finish) => {
      if (pipe) return editPipe(pipe.id, changesTo(pipe, input)).then(() => finish());
      const added = { pipeId: await addPipe(input) };
      toast({ message: t("common.added", { name: input.name }) });
      finish(pickFor && (() => navigation.popTo(pickFor, { added }, { merge: true })));
    },
  });
  const { control } = form;
  const inRotation = useController({ control, name: "inRotation" }).field;

  return (
    <EditorScreen title={title} form={form}>
      <TextField control={control} name="name" kind="name" label={t("pipes.name")} />
      <TextField control={control} name="maker" kind="name" label={t("pipes.maker")} />
      <PhotosField control={control} taker={taker} />
      <PickOrType
        control={control}
        name="shape"
        label={t("pipes.shape")}
        usual={SHAPES.map((shape) => t(`pipes.shapes.${shape}`))}
        pictureOf={shapePicture}
      />
      <MaterialAndRest form={form} isNew={!pipe} />
      <ChoiceField
        control={control}
        name="filter"
        label={t("pipes.filter")}
        options={FILTERS.map((value) => ({ value, label: t(`pipes.filters.${value}`) }))}
      />
      <WeightField
        control={control}
        name="bowlSize"
        label={t("pipes.bowlSize")}
        hint={t("pipes.bowlSizeHint", { size: amounts.weight(settings.bowlSize) })}
      />
      <Toggle
        label={t("pipes.inRotation")}
        hint={t("pipes.inRotationHint")}
        value={inRotation.value}
        onChange={inRotation.onChange}
      />
      <Section title={t("pipes.dimensions")} />
      {DIMENSIONS.map(({ name, unit }) => (
        <TextField
          key={name}
          control={control}
          name={name}
          kind="decimal"
          label={t(`pipes.${name}`)}
          unit={t(`units.${unit}`)}
        />
      ))}
      <TextField control={control} name="notes" kind="notes" label={t("common.notes")} />
      {pipe && (
        <RemoveRecord
          subject="pipes"
          name={pipe.name}
          remove={() => deletePipe(pipe.id)}
          finish={form.finish}
        />
      )}
    </EditorScreen>
  );
};

export const PipeEditor = (props: Props): ReactNode => {
  const { t } = useTranslation();
  const { id = null } = props.route.params;
  const pipe = usePipeToEdit(id);
  const title = t(id === null ? "pipes.add" : "pipes.edit");
  if (id !== null && !pipe.data) return <PendingScreen title={title} reading={pipe} />;
  return <PipeForm {...props} title={title} pipe={pipe.data ?? null} />;
};
