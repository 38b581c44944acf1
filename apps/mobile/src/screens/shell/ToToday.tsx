import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useHome } from './home';

export function ToToday(): ReactElement {
  return <Redirect href={useHome()} />;
}
