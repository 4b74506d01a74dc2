import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';
import { AttachmentViewerScreen } from '../screens/AttachmentViewerScreen';
import { CarAudioScreen } from '../screens/CarAudioScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DataUseScreen } from '../screens/DataUseScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { HuddleDetailScreen } from '../screens/HuddleDetailScreen';
import { LiveHuddleScreen } from '../screens/LiveHuddleScreen';
import { NewHuddleScreen } from '../screens/NewHuddleScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WhiteboardScreen } from '../screens/WhiteboardScreen';
import { TabBar } from './components/TabBar';
import type { StackParams, TabParams } from './routes';

const MIN_TABLET_SIZE = 600;

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Credits" component={CreditsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** A phone stays upright, unless a screen allows rotation. */
function getDefaultOrientation() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_TABLET_SIZE ? 'portrait_up' : 'all';
}

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: getDefaultOrientation() }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="NewHuddle"
        component={NewHuddleScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="HuddleDetail"
        component={HuddleDetailScreen}
        getId={({ params }) => params.huddleId}
      />
      <Stack.Screen
        name="LiveHuddle"
        component={LiveHuddleScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="CarAudio"
        component={CarAudioScreen}
        options={{ animation: 'fade', orientation: 'all' }}
      />
      {/* These two take horizontal drags, which would otherwise swipe back. */}
      <Stack.Screen
        name="Whiteboard"
        component={WhiteboardScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="AttachmentViewer"
        component={AttachmentViewerScreen}
        options={{ gestureEnabled: false, orientation: 'all' }}
      />
      <Stack.Screen name="GetCredits" component={CreditsScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="DataUse" component={DataUseScreen} />
    </Stack.Navigator>
  );
}
