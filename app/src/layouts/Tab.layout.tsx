import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { ToastBar } from '@/components/feedback/ToastBar';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { Title } from '@/components/Text';
import { STACKED_COLUMN } from './column';
import { HeaderBar, HeaderTitle } from './HeaderBar';

interface TabLayoutProps {
  /** A text, or a control that takes the title's place. */
  title: string | ReactElement;
  subtitle?: string;
  actions?: ReactNode;
  /** Off where the content is a list that scrolls itself. */
  scrolls?: boolean;
  /** The content is as wide as `WIDE_COLUMN`. */
  isWide?: boolean;
  children: ReactNode;
}

/** The frame of a tab: the large title, the way to Settings, and pull to sync. */
export function TabLayout({
  title,
  subtitle,
  actions,
  scrolls = true,
  isWide,
  children,
}: TabLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  return (
    <View className="flex-1 bg-background">
      <HeaderBar isWide={isWide}>
        <HeaderTitle subtitle={subtitle}>
          {typeof title === 'string' ? (
            <Title numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {title}
            </Title>
          ) : (
            title
          )}
        </HeaderTitle>
        {actions}
        <IconButton icon={User} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      </HeaderBar>
      {scrolls ? (
        <ScrollView
          contentContainerStyle={STACKED_COLUMN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <ToastBar />
    </View>
  );
}
