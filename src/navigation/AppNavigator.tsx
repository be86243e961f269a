import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { ChecklistRunScreen } from '@/screens/checklists/ChecklistRunScreen';
import { TemplateEditorScreen } from '@/screens/checklists/TemplateEditorScreen';
import { TemplatePickerScreen } from '@/screens/checklists/TemplatePickerScreen';
import { TemplatesScreen } from '@/screens/checklists/TemplatesScreen';
import { CalibrateScreen } from '@/screens/measure/CalibrateScreen';
import { CameraScreen } from '@/screens/guide/CameraScreen';
import { PhotoEditorScreen } from '@/screens/photo/PhotoEditorScreen';
import { PhotoViewerScreen } from '@/screens/photo/PhotoViewerScreen';
import { ExportPdfScreen } from '@/screens/reports/ExportPdfScreen';
import { ScanScreen } from '@/screens/reports/ScanScreen';
import { ShareQrScreen } from '@/screens/reports/ShareQrScreen';
import { TagsScreen } from '@/screens/settings/TagsScreen';
import { HistoryScreen } from '@/screens/sites/HistoryScreen';
import { MeasurementDetailScreen } from '@/screens/sites/MeasurementDetailScreen';
import { SiteDetailScreen } from '@/screens/sites/SiteDetailScreen';

import type { StackRoutes, TabRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export const AppNavigator = memo(({ initialTab }: { initialTab: keyof TabRoutes }) => {
  const { blockSecondTap, hideUndoToast } = useOverlayHost();

  function handleStateChange() {
    blockSecondTap();
    hideUndoToast();
  }

  return (
    <NavigationContainer onStateChange={handleStateChange}>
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
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Tags" component={TagsScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
        <Stack.Screen name="ChecklistRun" component={ChecklistRunScreen} />
        <Stack.Screen name="ExportPdf" component={ExportPdfScreen} />
        <Stack.Screen name="ShareQr" component={ShareQrScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
