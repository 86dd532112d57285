import { CommonActions } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { useAppNavigation, type RouteParams } from '../hooks/navigation';
import { Row } from './Row';

type RouteWithoutParams = {
  [Name in keyof RouteParams]: undefined extends RouteParams[Name] ? Name : never;
}[keyof RouteParams];

/** A row that opens `route`. */
export function LinkRow({
  route,
  ...rowProps
}: Omit<ComponentProps<typeof Row>, 'onPress'> & { route: RouteWithoutParams }) {
  const navigation = useAppNavigation();
  return <Row {...rowProps} onPress={() => navigation.dispatch(CommonActions.navigate(route))} />;
}
