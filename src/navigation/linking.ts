import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { CASE_ROUTES } from './caseRoutes';
import { TABS } from './tabs';

function mapNamesToPaths(routeNames: string[]): Record<string, string> {
  return Object.fromEntries(routeNames.map((name) => [name, name.replace(/\B[A-Z]/g, '-$&').toLowerCase()]));
}

const CASE_PATHS = {
  path: 'cases/:caseId',
  initialRouteName: 'Tabs',
  screens: {
    ...mapNamesToPaths(Object.keys(CASE_ROUTES)),
    Tabs: { screens: mapNamesToPaths(TABS.map(({ name }) => name)) },
  },
};

/** The route goes in the query string (`/?/cases/<id>/exhibits`), so that a reload works on any static server. */
export const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: [],
  config: {
    initialRouteName: 'CaseList',
    screens: { CaseList: '', ...mapNamesToPaths(['NewCase', 'Restore', 'About']), Case: CASE_PATHS },
  },
  getPathFromState: (state, config) => `/?${getPathFromState(state, config)}`,
  getStateFromPath: (url, config) => getStateFromPath(/\?(\/.*)/.exec(url)?.[1] ?? '/', config),
};
