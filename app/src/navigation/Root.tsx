import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@/screens/account/routes';
import { backupRoutes } from '@/screens/backup/routes';
import { csvRoutes } from '@/screens/csv/routes';
import { deletedRoutes } from '@/screens/deleted/routes';
import { meterRoutes } from '@/screens/meters/routes';
import { notebookRoutes } from '@/screens/notebook/routes';
import { paymentRoutes } from '@/screens/payments/routes';
import { photoRoutes } from '@/screens/photos/routes';
import { readingRoutes } from '@/screens/readings/routes';
import { reminderRoutes } from '@/screens/reminders/routes';
import { sendRoutes } from '@/screens/send/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { statisticsRoutes } from '@/screens/statistics/routes';
import { supplierRoutes } from '@/screens/suppliers/routes';
import { templateRoutes } from '@/screens/templates/routes';
import { useOpenScope } from '@/stores/scope';
import { usePalette } from '@/theme/usePalette';
import { navigation } from './navigation';
import type { Routes, StackParams } from './routes';
import { ScreenHome } from './ScreenHome';
import { startServices } from './start-services';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const ROUTES = Object.entries({
  Tabs: {
    screen: Tabs,
    path: { screens: { Home: '', Statistics: 'statistics', Payments: 'payments', Notebook: 'notebook' } },
  },
  ...meterRoutes,
  ...readingRoutes,
  ...statisticsRoutes,
  ...paymentRoutes,
  ...supplierRoutes,
  ...photoRoutes,
  ...sendRoutes,
  ...templateRoutes,
  ...reminderRoutes,
  ...notebookRoutes,
  ...csvRoutes,
  ...backupRoutes,
  ...settingsRoutes,
  ...deletedRoutes,
  ...accountRoutes,
} satisfies Routes) as [keyof StackParams, NonNullable<Routes[keyof StackParams]>][];

const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: { initialRouteName: 'Tabs', screens: Object.fromEntries(ROUTES.map(([name, { path }]) => [name, path])) },
};

export function Root(): ReactElement {
  const { t } = useTranslation();
  const { scheme, background } = usePalette();
  const scope = useOpenScope((opened) => opened?.scope);
  const [ready, setReady] = useState(false);
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  // Services start once navigation can, since what they report may open a screen.
  useEffect(() => (ready ? startServices() : undefined), [ready]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...theme, colors: { ...theme.colors, background } }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <ScreenHome params={route.params}>{children}</ScreenHome>}
      >
        {/* A change of account drops every screen, so that no open form can save into the other one. */}
        <Stack.Group navigationKey={scope}>
          {ROUTES.map(([name, { screen, options }]) => (
            <Stack.Screen key={name} name={name} component={screen as ComponentType} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
