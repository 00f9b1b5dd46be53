import type { FunctionComponent } from 'react';
import type { IconName } from '../components/Icon';
import { CommandCenterScreen } from '../screens/center/CommandCenterScreen';
import { ClipsScreen } from '../screens/clips/ClipsScreen';
import { ExhibitBinderScreen } from '../screens/exhibits/ExhibitBinderScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { TrialRunScreen } from '../screens/trialRun/TrialRunScreen';
import { PrepMatrixScreen } from '../screens/witnesses/PrepMatrixScreen';
import type { AppNavigation, TabName } from '../types/navigation';

export interface TabDefinition {
  name: TabName;
  label: string;
  /** Shown in the desktop sidebar. */
  fullLabel: string;
  icon: IconName;
  activeIcon: IconName;
  component: FunctionComponent<{ navigation: AppNavigation }>;
}

export const TABS: TabDefinition[] = [
  {
    name: 'Center',
    label: 'Center',
    fullLabel: 'Command Center',
    icon: 'speedometer-outline',
    activeIcon: 'speedometer',
    component: CommandCenterScreen,
  },
  {
    name: 'Exhibits',
    label: 'Exhibits',
    fullLabel: 'Exhibits',
    icon: 'folder-open-outline',
    activeIcon: 'folder-open',
    component: ExhibitBinderScreen,
  },
  {
    name: 'Witnesses',
    label: 'Witnesses',
    fullLabel: 'Witnesses',
    icon: 'people-outline',
    activeIcon: 'people',
    component: PrepMatrixScreen,
  },
  {
    name: 'Clips',
    label: 'Clips',
    fullLabel: 'Transcript Clips',
    icon: 'chatbox-ellipses-outline',
    activeIcon: 'chatbox-ellipses',
    component: ClipsScreen,
  },
  {
    name: 'Timeline',
    label: 'Timeline',
    fullLabel: 'Fact Timeline',
    icon: 'time-outline',
    activeIcon: 'time',
    component: TimelineScreen,
  },
  {
    name: 'TrialRun',
    label: 'Trial Run',
    fullLabel: 'Trial Run',
    icon: 'play-circle-outline',
    activeIcon: 'play-circle',
    component: TrialRunScreen,
  },
  {
    name: 'Export',
    label: 'Export',
    fullLabel: 'Export',
    icon: 'share-outline',
    activeIcon: 'share',
    component: ExportScreen,
  },
];
