import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useHomeRoute } from './homeRoute';

export function RedirectToToday(): ReactElement {
  return <Redirect href={useHomeRoute()} />;
}
