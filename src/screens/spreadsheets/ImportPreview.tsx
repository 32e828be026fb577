import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { Meter } from "../../components/meter/Meter";
import { Failure } from "../../components/notice/Failure";
import { Screen } from "../../components/screen/Screen";
import { useFeedback } from "../../hooks/feedback";
import { useImportPreviewed, usePreview, useWork } from "../../hooks/spreadsheets";
import type { PickedSheet, Preview } from "../../services/spreadsheets/preview";
import type { Layout } from "../../spreadsheets/table";
import type { Navigation } from "../../types/routes";
import type { Outcome } from "./ImportResult";
import { PreviewBody } from "./PreviewBody";
import { Working } from "../../components/working/Working";

type Props = {
  sheet: PickedSheet;
  layout: Layout;
  onChange: (layout: Layout) => void;
  onClose: () => void;
  onDone: (outcome: Outcome) => void;
};

export const ImportPreview = ({ sheet, layout, onChange, onClose, onDone }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { ask } = useFeedback();
  const importPreviewed = useImportPreviewed();
  const { progress, failure, start, cancel } = useWork();
  const { data: preview, error, refetch, checking } = usePreview(sheet, layout, progress !== null);
  if (progress) return <Working {...progress} onCancel={cancel} />;
  if (checking && !preview) return <Working {...checking} onCancel={onClose} />;

  const mayLeaveOut = (count: number): Promise<boolean | null> =>
    ask({
      title: t("spreadsheets.confirm.title", { count }),
      message: t("spreadsheets.confirm.message"),
      choices: [{ label: t("spreadsheets.confirm.yes"), answer: true, kind: "primary" }],
    });
  const confirm = (shown: Preview): void =>
    start("importing", async (watcher) => {
      const leftOut = shown.bad.length;
      if (leftOut > 0 && !(await mayLeaveOut(leftOut))) return;
      watcher.onProgress(0);
      onDone({ table: shown.layout.table, counts: await importPreviewed(shown, watcher), leftOut });
    });

  const ready = preview && !checking && !preview.undecided && Object.values(preview.counts).some(Boolean);
  const actions = (
    <>
      <Button label={t("common.close")} onPress={onClose} />
      {preview?.overLimit.length ? (
        <Button
          kind="primary"
          label={t("paywall.seePlans")}
          onPress={() => navigation.navigate("Paywall", {})}
        />
      ) : (
        <Button
          kind="primary"
          label={t("spreadsheets.import")}
          disabled={!ready}
          onPress={() => preview && confirm(preview)}
        />
      )}
    </>
  );
  return (
    <Screen kind="editor" title={t("spreadsheets.preview")} failure={failure} actions={actions}>
      {error ? (
        <Failure title={t("errors.readTitle")} message={t("errors.untouched")} onRetry={refetch} />
      ) : (
        preview && <PreviewBody sheet={sheet} layout={layout} preview={preview} onChange={onChange} />
      )}
      {checking && <Meter label={t("spreadsheets.working.checking")} fraction={checking.fraction} />}
    </Screen>
  );
};
