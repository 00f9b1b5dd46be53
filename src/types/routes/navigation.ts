import type { CompositeNavigationProp, NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BinderRouteParams } from './binderRoutes';
import type { BoardRouteParams } from './boardRoutes';
import type { ExhibitRouteParams } from './exhibitRoutes';
import type { ExportRouteParams } from './exportRoutes';
import type { ImportRouteParams } from './importRoutes';
import type { TestimonyRouteParams } from './testimonyRoutes';
import type { TranscriptRouteParams } from './transcriptRoutes';
import type { TrialRouteParams } from './trialRoutes';

export type TabName = 'Center' | 'Exhibits' | 'Witnesses' | 'Clips' | 'Timeline' | 'TrialRun' | 'Export';
export type TabParams = Record<TabName, undefined>;

type CenterRouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditCase: { section?: 'caption' } | undefined;
  Flags: undefined;
};

/** Params appear in the browser's address and history, so they are strings and hold no case text. */
export type CaseStackParams = CenterRouteParams &
  ExhibitRouteParams &
  ImportRouteParams &
  TranscriptRouteParams &
  TestimonyRouteParams &
  BoardRouteParams &
  TrialRouteParams &
  ExportRouteParams &
  BinderRouteParams;

export type RootStackParams = {
  CaseList: undefined;
  NewCase: undefined;
  Restore: undefined;
  About: undefined;
  Case: { caseId: string; screen?: keyof CaseStackParams };
};

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<CaseStackParams>,
  NativeStackNavigationProp<RootStackParams>
>;

type AllParams = RootStackParams & CaseStackParams & TabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  navigation: AppNavigation;
  route: RouteProp<AllParams, Name>;
}

/** One area's screens in the case stack. */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof CaseStackParams]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
    /** Fit for the courtroom: it stays visible while the screen is mirrored, and has no case-wide shortcuts. */
    isPublic?: boolean;
  };
};
