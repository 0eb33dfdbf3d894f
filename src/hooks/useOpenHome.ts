import { StackActions, useNavigation, type StackActionType } from '@react-navigation/native';

/** Closes every stacked screen and selects the Home tab. */
export function createOpenHomeAction(): StackActionType {
  return StackActions.popTo('Tabs', { screen: 'Home' });
}

export function useOpenHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(createOpenHomeAction());
}
