import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { useStores, WorkspaceContext } from '../hooks/useStores';
import LenderEditScreen from '../screens/lenders/LenderEditScreen';
import LendersScreen from '../screens/lenders/LendersScreen';
import AddressScreen from '../screens/newReport/AddressScreen';
import CameraScreen from '../screens/newReport/CameraScreen';
import CropScreen from '../screens/newReport/CropScreen';
import GeneratingScreen from '../screens/newReport/GeneratingScreen';
import PhotosScreen from '../screens/newReport/PhotosScreen';
import PhotoViewerScreen from '../screens/report/PhotoViewerScreen';
import PdfPreviewScreen from '../screens/report/sending/PdfPreviewScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import StartupScreen from '../screens/StartupScreen';
import { useTheme } from '../utils/theming';
import ReportTabs from './ReportTabs';

const Stack = createNativeStackNavigator();

const SIGNED_OUT = { SignIn: SignInScreen, Privacy: PrivacyScreen };

const SIGNED_IN = {
  Reports: ReportsScreen,
  Address: AddressScreen,
  Photos: PhotosScreen,
  Camera: CameraScreen,
  Crop: CropScreen,
  Generating: GeneratingScreen,
  Report: ReportTabs,
  PhotoViewer: PhotoViewerScreen,
  PdfPreview: PdfPreviewScreen,
  Lenders: LendersScreen,
  LenderEdit: LenderEditScreen,
  Settings: SettingsScreen,
  About: AboutScreen,
  Privacy: PrivacyScreen,
};

// These have sideways drags of their own, which iOS's swipe back would take.
const OVER_BLACK = { animation: 'fade', gestureEnabled: false };
const OPTIONS = {
  Camera: OVER_BLACK,
  Crop: OVER_BLACK,
  PhotoViewer: OVER_BLACK,
  Report: { fullScreenGestureEnabled: false },
};

const AppNavigator = () => {
  const { session } = useStores();
  const { phase, workspace } = useStore(session);
  const { colors, isDark } = useTheme();
  if (phase !== 'open')
    return (
      <StartupScreen isBlocked={phase === 'blocked'} onRetry={session.start} />
    );

  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <WorkspaceContext value={workspace}>
      <NavigationContainer
        key={workspace?.user.id}
        theme={theme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(workspace ? SIGNED_IN : SIGNED_OUT).map(
            ([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={OPTIONS[name]}
              />
            ),
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </WorkspaceContext>
  );
};

export default AppNavigator;
