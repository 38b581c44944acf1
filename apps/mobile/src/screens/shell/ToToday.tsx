import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export function ToToday(): ReactElement {
  return <Redirect href="/" />;
}
