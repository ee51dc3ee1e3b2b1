import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@components/common';
import { AskScreen } from '@screens/ask/AskScreen';
import { FeedScreen } from '@screens/feed/FeedScreen';
import { ProfileScreen } from '@screens/profile/ProfileScreen';
import { WeeklyScreen } from '@screens/weekly/WeeklyScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Feed: 'forum',
  Ask: 'help-circle',
  Weekly: 'calendar-heart',
  Profile: 'account',
};

export function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) =>
        createTabOptions({
          icon: TAB_ICONS[route.name],
          label: t(`tabs.${route.name}`),
          bottomInset: insets.bottom,
        })
      }
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Weekly" component={WeeklyScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

function createTabOptions({ icon, label, bottomInset }) {
  return {
    headerShown: false,
    tabBarAccessibilityLabel: label,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'action' : 'muted'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'captionBold' : 'caption'}
        color={focused ? 'action' : 'muted'}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    ),
  };
}
