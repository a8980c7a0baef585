jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'US' }] }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare' },
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.json').expo },
}));

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: ({ children }) => children,
}));

jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#808080') : '#808080'),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: (props) => <View {...props} />, DateTimePickerAndroid: { open: jest.fn() } };
});

// Like the native sheet, this mounts its content only while presented. `present()` fails as it does on iOS while the
// sheet's screen is not yet in a window, and Android's Back closes it.
jest.mock('@lodev09/react-native-true-sheet', () => {
  const { useEffect, useEffectEvent, useImperativeHandle, useState } = jest.requireActual('react');
  const { BackHandler } = jest.requireActual('react-native');
  function TrueSheet({ ref, children, header, footer, initialDetentIndex, onDidDismiss }) {
    const [presented, setPresented] = useState(initialDetentIndex >= 0);
    async function dismiss() {
      if (!presented) return;
      setPresented(false);
      onDidDismiss?.({});
    }
    useImperativeHandle(ref, () => ({
      present: () => Promise.reject(new Error('No presenting view controller found')),
      dismiss,
    }));
    const handleBack = useEffectEvent(() => Boolean(dismiss()));
    useEffect(() => {
      if (presented) return BackHandler.addEventListener('hardwareBackPress', () => handleBack()).remove;
    }, [presented]);
    return presented ? (
      <>
        {header}
        {children}
        {footer}
      </>
    ) : null;
  }
  const Passthrough = ({ children }) => children;
  return { TrueSheet, TrueSheetProvider: Passthrough, TrueSheetOverlay: Passthrough };
});
jest.mock('@lodev09/react-native-true-sheet/reanimated', () => {
  const { useSharedValue } = jest.requireActual('react-native-reanimated');
  return {
    ReanimatedTrueSheet: jest.requireMock('@lodev09/react-native-true-sheet').TrueSheet,
    ReanimatedTrueSheetProvider: ({ children }) => children,
    useReanimatedTrueSheet: () => ({
      animatedPosition: useSharedValue(0),
      animatedIndex: useSharedValue(0),
      animatedDetent: useSharedValue(0),
    }),
  };
});

// gifted-charts never stops the fade that it starts on mounting, whose frames would keep Jest's worker alive.
afterAll(() => {
  global.requestAnimationFrame = () => 0;
});
