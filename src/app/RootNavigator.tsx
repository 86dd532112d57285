import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isEqual } from 'es-toolkit';
import { useEffect, useMemo, useState, type ComponentType } from 'react';

import { useEntitlementRefresh } from '../features/pro/screens/useEntitlementRefresh';
import { useReminderSync } from '../features/reminders/screens/useReminderSync';
import { useInboxCatchUp } from '../features/sms/screens/useInboxCatchUp';
import { useNotificationCleanup } from '../features/sms/screens/useNotificationCleanup';
import { useAppContext } from '../hooks/useAppContext';
import { createNavigationTheme } from '../ui/theme/libraryThemes';
import { useTheme } from '../ui/theme/useTheme';
import { REMINDER_SOURCES } from './reminderSources';
import { STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const { notifications } = useAppContext().device;
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);

  useInboxCatchUp();
  useNotificationCleanup();
  useEntitlementRefresh();
  useReminderSync(REMINDER_SOURCES);

  // The device holds a press until a listener subscribes, so one made while locked waits for this.
  useEffect(() => {
    if (!isReady) return;
    return notifications.subscribeToOpeningPresses(({ data }) => {
      if (!data.route) return;
      const { name, params } = JSON.parse(data.route) as { name: string; params?: object };
      const currentRoute = navigationRef.getCurrentRoute();
      if (currentRoute?.name === name && isEqual(currentRoute.params, params)) return;
      // A push keeps an open form below it, and what was typed there.
      navigationRef.dispatch(
        name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
      );
    });
  }, [isReady, notifications, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
        {Object.entries(STACK_ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
