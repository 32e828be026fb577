import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { Field } from "../../components/fields/Field";
import { PermissionNote } from "../../components/notice/PermissionNote";
import { PipePhoto } from "../../components/pipe-picture/PipePhoto";
import { Spinner } from "../../components/spinner/Spinner";
import { Tap } from "../../components/tap/Tap";
import type { PhotoOrigin } from "../../device";
import { useFeedback } from "../../hooks/feedback";
import type { PhotoTaker } from "../../hooks/photos";
import { dotted } from "../../locales/amounts";
import { MAX } from "../../rules/limits";
import type { TakenPhotos } from "../../services/photos";
import type { PipeInput, PipeValues } from "../../validation/pipe-form";

const moved = (names: readonly string[], name: string, to: number): string[] => {
  const others = names.filter((each) => each !== name);
  return [...others.slice(0, to), name, ...others.slice(to)];
};

type Props = { control: Control<PipeValues, unknown, PipeInput>; taker: PhotoTaker };

export const PhotosField = ({ control, taker }: Props): ReactNode => {
  const { t } = useTranslation();
  const { ask } = useFeedback();
  const { value: names, onChange } = useController({ control, name: "photos" }).field;
  const [state, setState] = useState<TakenPhotos["problem"] | "storing">(null);
  const room = MAX.photos - names.length;
  const labelOf = (index: number): string => t("photos.numbered", { number: index + 1, total: names.length });

  const add = async (): Promise<void> => {
    const origins: PhotoOrigin[] = ["camera", "library"];
    const origin = await ask({
      title: t("photos.add"),
      choices: origins.map((answer) => ({ label: t(`photos.${answer}`), answer })),
    });
    if (origin === null) return;
    setState("storing");
    const taken = await taker.take(origin, room);
    onChange([...names, ...taken.names]);
    setState(taken.problem);
  };

  const arrange = async (name: string, index: number): Promise<void> => {
    const arranged = await ask({
      title: labelOf(index),
      choices: [
        ...(index > 0 ? [{ label: t("photos.earlier"), answer: moved(names, name, index - 1) }] : []),
        ...(index < names.length - 1
          ? [{ label: t("photos.later"), answer: moved(names, name, index + 1) }]
          : []),
        { label: t("photos.remove"), answer: names.filter((each) => each !== name), kind: "destructive" },
      ],
    });
    if (arranged) onChange(arranged);
  };

  return (
    <Field
      label={t("photos.title")}
      hint={dotted(room === 0 && t("errors.tooManyPhotos"), names.length > 0 && t("photos.arrangeHint"))}
      error={state === "unreadable" ? t("photos.unreadable") : undefined}
    >
      {(names.length > 0 || state === "storing") && (
        <View className="-mx-1 flex-row pb-1">
          {names.map((name, index) => (
            <Tap
              key={name}
              label={labelOf(index)}
              disabled={state === "storing"}
              onPress={() => void arrange(name, index)}
              className="w-1/4 px-1"
            >
              <View className="aspect-square bg-panel">
                <PipePhoto fileName={name} size="thumbnails" shape={null} />
              </View>
            </Tap>
          ))}
          {state === "storing" && <Spinner label={t("photos.storing")} className="aspect-square w-1/4" />}
        </View>
      )}
      <Button
        label={t(state === "storing" ? "photos.storing" : "photos.add")}
        disabled={room === 0 || state === "storing"}
        onPress={() => void add()}
      />
      {state === "denied" && <PermissionNote message={t("photos.denied")} />}
    </Field>
  );
};
