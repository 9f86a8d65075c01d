import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useUser } from '../hooks/common/useUser';
import { homeOf } from '../utils/tabs';

export default function HomeRedirect(): ReactElement {
  return <Redirect href={homeOf(useUser().role)} />;
}
