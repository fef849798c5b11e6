import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns the function that pops every screen of a visit. They are always on top of the stack. */
export function useCloseVisitScreens(): (visitId: string) => void {
  const navigation = useNavigation();

  return (visitId) =>
    navigation.dispatch(({ routes }) => {
      const visitRoutes = routes.filter(
        ({ params }) => params && 'visitId' in params && params.visitId === visitId
      );
      return StackActions.pop(visitRoutes.length);
    });
}
