import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParamList = Record<'Home' | 'Transactions' | 'Cards' | 'Bills', undefined>;

/** The params of each stack route. A feature adds its routes in its `screens/routes.ts`. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

// React Navigation needs a type alias, since an interface has no implicit index signature.
export type StackParamList = { [Name in keyof RouteParams]: RouteParams[Name] };

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type RouteTable = { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
