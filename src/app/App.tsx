import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_600SemiBold } from "@expo-google-fonts/ibm-plex-mono/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Failure } from "../components/notice/Failure";
import { Frame } from "../components/screen/Frame";
import type { Device } from "../device";
import { i18n, t } from "../locales";
import { isFromNewerApp } from "../services/open-collection";
import { COLORS } from "../theme";
import "../theme/global.css";
import { ErrorBoundary } from "./ErrorBoundary";
import { OpenApp } from "./OpenApp";
import { useOpenCollection } from "./useOpenCollection";

const GROUND = { backgroundColor: COLORS.ground };

type Props = { device: Device };

export const App = ({ device }: Props): ReactNode => {
  const [fontsLoaded, fontError] = useFonts({ IBMPlexMono_400Regular, IBMPlexMono_600SemiBold });
  const { collection, error, retry } = useOpenCollection(device);
  const message = t(isFromNewerApp(error) ? "errors.newerDatabase" : "errors.openMessage");

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={GROUND}>
      <StatusBar style="light" />
      {(fontsLoaded || fontError) && (
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary>
            {collection && <OpenApp collection={collection} />}
            {error && (
              <Frame>
                <Failure
                  title={t("errors.openTitle")}
                  message={message}
                  detail={error.message}
                  onRetry={retry}
                />
              </Frame>
            )}
          </ErrorBoundary>
        </I18nextProvider>
      )}
    </SafeAreaProvider>
  );
};
