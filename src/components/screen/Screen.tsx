import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Navigation } from "../../types/routes";
import { IconButton } from "../button/IconButton";
import { ToastView } from "../feedback/ToastView";
import { SearchBox } from "../fields/SearchBox";
import { Frame } from "./Frame";
import { Header } from "./Header";

type Props = {
  title: string;
  /** A tab offers Settings, a page offers Back, and an editor has Close in its bar. */
  kind?: "tab" | "page" | "editor";
  aside?: ReactNode;
  /** A search that opens from the header. Its query is null while it is closed. */
  search?: {
    label: string;
    placeholder?: string;
    query: string | null;
    onChange: (query: string | null) => void;
  };
  tools?: ReactNode;
  actions?: ReactNode;
  failure?: string | null;
  children: ReactNode;
};

export const Screen = ({
  title,
  kind = "page",
  aside,
  search,
  tools,
  children,
  ...bar
}: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const header = (
    <Header
      title={title}
      aside={aside}
      onBack={kind === "page" ? navigation.goBack : undefined}
      tools={
        <>
          {search && (
            <IconButton
              icon="search"
              tone={search.query === null ? "muted" : "accent"}
              label={search.query === null ? search.label : t("common.closeSearch")}
              onPress={() => search.onChange(search.query === null ? "" : null)}
            />
          )}
          {tools}
          {kind === "tab" && (
            <IconButton
              icon="settings"
              label={t("settings.title")}
              onPress={() => navigation.navigate("Settings")}
            />
          )}
        </>
      }
    />
  );
  return (
    <Frame header={header} aboveTabs={kind === "tab"} {...bar}>
      {search && search.query !== null && (
        <SearchBox
          autoFocus
          label={search.label}
          placeholder={search.placeholder}
          value={search.query}
          onChange={search.onChange}
        />
      )}
      {children}
      <ToastView overForm={kind === "editor"} />
    </Frame>
  );
};
