import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CatalogEntry } from "../services/catalog";
import type { HistoryFilter } from "../services/history";
import type { Blend } from "../validation/card-form";
import type { StockAction } from "../validation/stock-form";

/** What the Session Editor is opened for: to edit a session, to log one again, or from a pipe, card or timer. */
export type SessionRequest = {
  id?: string;
  repeat?: string;
  pipeId?: string;
  cardId?: string;
  fromTimer?: boolean;
};

/** Without an id an editor adds a record. `pickFor` names the form below that takes the new one. */
type EditorRequest = { id?: string; pickFor?: "SessionEditor" | "Drying" };

/** The record that an editor has just added for a form's picker. */
type Added = { added?: { pipeId?: string; cardId?: string } };

export type TabRoutes = { Pipes: undefined; Tobacco: undefined; Sessions: undefined; Statistics: undefined };

export type EditorRoute =
  | { name: "PipeEditor"; params: EditorRequest }
  | { name: "CardEditor"; params: EditorRequest & { blend?: Blend } };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PipeDetail: { id: string };
  PipeEditor: EditorRequest;
  CardDetail: { id: string };
  CardEditor: EditorRequest & { blend?: Blend };
  StockEditor: { cardId: string; action: StockAction };
  SessionEditor: SessionRequest & Added;
  SessionList: { title: string; filter: HistoryFilter };
  Catalog: Pick<EditorRequest, "pickFor">;
  CatalogEntry: { entry: CatalogEntry } & Pick<EditorRequest, "pickFor">;
  PuffTimer: { pipeId?: string };
  Drying: { cardId?: string } & Added;
  /** `next` is the editor that a purchase continues to. */
  Paywall: { next?: EditorRoute };
  Settings: undefined;
  DefaultsEditor: undefined;
  Backup: undefined;
  Spreadsheets: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
