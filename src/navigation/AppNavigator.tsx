import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';

import { CalibrateScreen } from '@/screens/measure/CalibrateScreen';
import { CameraScreen } from '@/screens/guide/CameraScreen';
import { PhotoEditorScreen } from '@/screens/photo/PhotoEditorScreen';
import { PhotoViewerScreen } from '@/screens/photo/PhotoViewerScreen';
import { MeasurementDetailScreen } from '@/screens/sites/MeasurementDetailScreen';
import { SiteDetailScreen } from '@/screens/sites/SiteDetailScreen';

import type { StackRoutes, TabRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export const AppNavigator = memo(({ initialTab }: { initialTab: keyof TabRoutes }) => (
  <NavigationContainer>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => <TabNavigator initialTab={initialTab} />}</Stack.Screen>
      <Stack.Screen name="Calibrate" component={CalibrateScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      {/* iOS's back swipe would take over a drag near the left edge of the photo. */}
      <Stack.Screen
        name="PhotoEditor"
        component={PhotoEditorScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
      <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />
    </Stack.Navigator>
  </NavigationContainer>
));
