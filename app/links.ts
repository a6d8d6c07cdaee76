import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { Routes } from '@/models/routes';

/** The web build's addresses. A form lies beneath the screen that Back returns to. */
export const LINKS: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    screens: {
      Main: {
        screens: {
          Home: '',
          History: 'history',
          Leaving: 'leaving',
          Settings: 'settings',
          About: 'about',
        },
      },
      Desk: 'desk',
      OrdinaryWage: 'ordinary-wage/:id?',
      Entry: 'history/pay/:id?',
      Absence: 'history/absence/:id?',
      Pay: 'settings/pay',
      Employment: 'settings/employment',
      Workweek: 'settings/work-hours',
      Advanced: 'settings/severance',
      NewJob: 'settings/new-job',
    },
  },
  // Other parameters may hold amounts and dates. Onboarding stands in for Home.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/Welcome|\?.*/g, ''),
  getStateFromPath(address, config) {
    const [path = ''] = address.split('?');
    const state = getStateFromPath(path, config);
    if (!state || state.routes[0]?.name === 'Main') return state;
    const parent = /^\/(history|settings)\b/.exec(path)?.[0] ?? '/';
    return { routes: [...getStateFromPath(parent, config)!.routes, ...state.routes] };
  },
};
