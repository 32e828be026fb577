import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { IconButton } from "../button/IconButton";
import { Frame } from "../screen/Frame";
import { Header } from "../screen/Header";

type Props = {
  title: string;
  actions?: ReactNode;
  failure?: string | null;
  children: ReactNode;
  onClose: () => void;
};

/** A choice or a small form over the whole screen. It shows while it is mounted and its screen is in view. */
export const Sheet = ({ title, onClose, ...frame }: Props): ReactNode => {
  const { t } = useTranslation();
  const close = <IconButton icon="close" label={t("common.close")} onPress={onClose} />;
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Frame header={<Header title={title} tools={close} />} {...frame} />
      </SafeAreaProvider>
    </Modal>
  );
};
