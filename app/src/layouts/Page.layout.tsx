import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { ToastBar } from '@/components/feedback/ToastBar';
import { Title } from '@/components/Text';
import { useRoom } from '@/theme/useRoom';
import { STACKED_COLUMN } from './column';
import { HeaderBar, HeaderTitle } from './HeaderBar';

interface PageLayoutProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** The main buttons. They ride above the keyboard. */
  footer?: ReactNode;
  /** Off where the content is a list that scrolls itself. */
  scrolls?: boolean;
  children: ReactNode;
}

// Room for a field's hint or error between the field and the footer.
const FIELD_CLEARANCE = 48;

/** The frame of every screen that opens over the tabs. */
export function PageLayout({
  title,
  subtitle,
  actions,
  footer,
  scrolls = true,
  children,
}: PageLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { isNarrow } = useRoom();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottom }}>
      <HeaderBar>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
        <HeaderTitle subtitle={subtitle}>
          <Title numberOfLines={2} className={isNarrow ? 'text-[17px] leading-6' : 'text-xl'}>
            {title}
          </Title>
        </HeaderTitle>
        {actions}
      </HeaderBar>
      {scrolls ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          contentContainerStyle={STACKED_COLUMN}
          keyboardShouldPersistTaps="handled"
          bottomOffset={footerHeight + FIELD_CLEARANCE}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <ToastBar className={footer ? 'pb-0' : undefined} />
          {footer && <View className="w-full max-w-2xl gap-2 self-center bg-background px-4 py-3">{footer}</View>}
        </View>
      </KeyboardStickyView>
    </View>
  );
}
