import type { NavigatorScreenParams, PathConfig } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = {
  Home: undefined;
  Statistics: { meterId?: string; thisMonth?: boolean } | undefined;
  Payments: undefined;
  Notebook: undefined;
};

/** Each area adds its screens to this, in its own `routes.ts`. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type Routes = {
  [Name in keyof StackParams]?: {
    screen: ComponentType<ScreenProps<Name>>;
    /** The address on the web, and of a link into the phone app. */
    path: string | PathConfig<Record<string, object | undefined>>;
    options?: NativeStackNavigationOptions;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation takes its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends StackParams {}
  }
}
