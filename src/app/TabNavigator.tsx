import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { BillsScreen } from '../features/bills/screens/BillsScreen';
import { CardsScreen } from '../features/cards/screens/CardsScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { TransactionsScreen } from '../features/ledger/screens/TransactionsScreen';
import type { TabParamList } from '../hooks/navigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RADIUS, SPACING } from '../ui/theme/tokens';
import { useTheme } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';

// Detaches inactive tabs on every platform, which takes them out of the focus order.
enableScreens();

const Tabs = createBottomTabNavigator<TabParamList>();

// Above this scale only the longest label shrinks to fit, and the labels differ in size.
const MAX_LABEL_FONT_SCALE = 1.2;

const TAB_ICONS: Record<keyof TabParamList, string> = {
  Home: 'home-variant',
  Transactions: 'text-box',
  Cards: 'credit-card',
  Bills: 'calendar-month',
};

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Transactions" component={TransactionsScreen} />
      <Tabs.Screen name="Cards" component={CardsScreen} />
      <Tabs.Screen name="Bills" component={BillsScreen} />
    </Tabs.Navigator>
  );
}

/** Unlike the default bar, whose height is fixed, this one grows with the user's text size. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
  };

  function openTab({ key, name }: { key: string; name: string }) {
    // A list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.tint : colors.surface },
              ]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
            </View>
            <Text
              variant={isSelected ? 'badge' : 'caption'}
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 28,
    borderRadius: RADIUS,
  },
});
