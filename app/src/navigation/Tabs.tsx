import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Muted } from '@/components/Text';
import { formatLocale } from '@/lib/format';
import { HomeScreen } from '@/screens/home/Home.screen';
import { usePalette } from '@/theme/usePalette';
import { later } from './later';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const StatisticsScreen = later('StatisticsScreen');
const PaymentsScreen = later('PaymentsScreen');
const NotebookScreen = later('NotebookScreen');

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Statistics: ChartColumn,
  Payments: ReceiptText,
  Notebook: NotebookPen,
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { foreground, muted } = usePalette();
  return (
    <View className="rounded-t-3xl bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-2xl flex-row self-center px-2">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const Icon = ICONS[name];
          const selected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="min-h-17 flex-1 items-center justify-center gap-1 active:opacity-60"
            >
              <Icon size={26} strokeWidth={selected ? 2.4 : 1.8} color={selected ? foreground : muted} />
              <Muted
                tone={selected ? 'normal' : 'muted'}
                maxFontSizeMultiplier={1.2}
                className={selected ? 'text-xs font-semibold' : 'text-xs'}
              >
                {t(`common.tabs.${name}`)}
              </Muted>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      // The tabs stay open under Settings and keep what they have worded, so a new language starts them afresh.
      screenLayout={({ children }) => <Fragment key={`${i18n.language} ${formatLocale()}`}>{children}</Fragment>}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="Payments" component={PaymentsScreen} />
      <Tab.Screen name="Notebook" component={NotebookScreen} />
    </Tab.Navigator>
  );
}
