import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useEffect, type ReactNode } from "react";
import { useDevice } from "../hooks/collection";
import { Backup } from "../screens/backup/Backup";
import { CardDetail } from "../screens/card-detail/CardDetail";
import { CardEditor } from "../screens/card-editor/CardEditor";
import { CatalogEntry } from "../screens/catalog-entry/CatalogEntry";
import { Catalog } from "../screens/catalog/Catalog";
import { DefaultsEditor } from "../screens/defaults-editor/DefaultsEditor";
import { Drying } from "../screens/drying/Drying";
import { Paywall } from "../screens/paywall/Paywall";
import { PipeDetail } from "../screens/pipe-detail/PipeDetail";
import { PipeEditor } from "../screens/pipe-editor/PipeEditor";
import { Pipes } from "../screens/pipes/Pipes";
import { PuffTimer } from "../screens/puff-timer/PuffTimer";
import { SessionEditor } from "../screens/session-editor/SessionEditor";
import { SessionList } from "../screens/session-list/SessionList";
import { Sessions } from "../screens/sessions/Sessions";
import { Settings } from "../screens/settings/Settings";
import { Spreadsheets } from "../screens/spreadsheets/Spreadsheets";
import { Statistics } from "../screens/statistics/Statistics";
import { StockEditor } from "../screens/stock-editor/StockEditor";
import { Tobacco } from "../screens/tobacco/Tobacco";
import { COLORS } from "../theme";
import type { Routes, TabRoutes } from "../types/routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.ground, primary: COLORS.accent },
};

const Tabs = (): ReactNode => (
  <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Pipes" component={Pipes} />
    <Tab.Screen name="Tobacco" component={Tobacco} />
    <Tab.Screen name="Sessions" component={Sessions} />
    <Tab.Screen name="Statistics" component={Statistics} />
  </Tab.Navigator>
);

export const Navigator = memo((): ReactNode => {
  const { notifications } = useDevice();
  const container = useNavigationContainerRef<Routes>();
  // Pushed over whatever is open, so that a form in progress is still there on the way back.
  useEffect(
    () => notifications.onOpen((id) => container.dispatch(StackActions.push("CardDetail", { id }))),
    [notifications, container],
  );

  return (
    <NavigationContainer ref={container} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PipeDetail" component={PipeDetail} />
        <Stack.Screen name="PipeEditor" component={PipeEditor} />
        <Stack.Screen name="CardDetail" component={CardDetail} />
        <Stack.Screen name="CardEditor" component={CardEditor} />
        <Stack.Screen name="StockEditor" component={StockEditor} />
        <Stack.Screen name="SessionEditor" component={SessionEditor} />
        <Stack.Screen name="SessionList" component={SessionList} />
        <Stack.Screen name="Catalog" component={Catalog} />
        <Stack.Screen name="CatalogEntry" component={CatalogEntry} />
        <Stack.Screen name="PuffTimer" component={PuffTimer} />
        <Stack.Screen name="Drying" component={Drying} />
        <Stack.Screen name="Paywall" component={Paywall} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="DefaultsEditor" component={DefaultsEditor} />
        <Stack.Screen name="Backup" component={Backup} />
        <Stack.Screen name="Spreadsheets" component={Spreadsheets} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
