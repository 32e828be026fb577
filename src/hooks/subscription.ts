import { useNavigation } from "@react-navigation/native";
import { mayAdd } from "../rules/limits";
import { allowance } from "../services/allowance";
import { cachedEntitlement, listProducts, purchase, restorePurchase } from "../services/subscription";
import type { EditorRoute, Navigation } from "../types/routes";
import { actionHook, useCollection } from "./collection";
import { useFeedback } from "./feedback";
import { readingHook, snapshotHook } from "./queries";

export const useEntitlement = readingHook(cachedEntitlement);
export const useProducts = snapshotHook(listProducts);
export const usePurchase = actionHook(purchase);
export const useRestorePurchase = actionHook(restorePurchase);

/** Opens the editor for a new pipe or card, or the Paywall at the free limit. `whenRoom` runs in the editor's place. */
export const useStartAdding = (): ((editor: EditorRoute, whenRoom?: () => Promise<void>) => void) => {
  const collection = useCollection();
  const navigation = useNavigation<Navigation>();
  const { attempt } = useFeedback();
  return (editor, whenRoom) =>
    attempt(async () => {
      const { held, subscribed } = await allowance(
        collection,
        editor.name === "PipeEditor" ? "pipes" : "cards",
      );
      if (!mayAdd(held, 1, subscribed)) navigation.navigate("Paywall", { next: editor });
      else if (whenRoom) await whenRoom();
      else navigation.navigate(editor.name, editor.params);
    });
};
