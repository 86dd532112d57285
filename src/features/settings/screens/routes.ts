import type { RouteTable } from '../../../hooks/navigation';
import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';
import { ThemeScreen } from './ThemeScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Settings: undefined;
    Theme: undefined;
    About: undefined;
  }
}

export const SETTINGS_ROUTES: RouteTable = {
  Settings: SettingsScreen,
  Theme: ThemeScreen,
  About: AboutScreen,
};
