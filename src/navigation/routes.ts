import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NewPhotoSource } from '@/types/photo';
import type { UprightFace } from '@/types/reading';

export type TabRoutes = {
  Measure: undefined;
  Photo: undefined;
  Calc: undefined;
  Sites: undefined;
  Settings: undefined;
};

type PhotoEditorSource = { type: 'saved'; photoId: string } | NewPhotoSource;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Calibrate: { uprightFace: UprightFace | null };
  Camera: { origin: 'measure' | 'photo' };
  PhotoEditor: PhotoEditorSource;
  PhotoViewer: { photoId: string };
  SiteDetail: { siteId: string };
  MeasurementDetail: { measurementId: string };
  History: { query?: string } | undefined;
  Tags: undefined;
  Templates: undefined;
  TemplateEditor: { templateId?: string } | undefined;
  TemplatePicker: { siteId: string };
  ChecklistRun: { checklistId: string };
  ExportPdf: { siteId: string };
  ShareQr: { siteId: string };
  Scan: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
