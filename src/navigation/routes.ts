import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PaywallReason = 'client_limit' | 'journal' | 'settings';

export type TabRoutes = {
  Today: undefined;
  Clients: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BusinessProfile: undefined;
  /** Edits the client when `clientId` is given. */
  ClientForm: { clientId?: string };
  ClientDetail: { clientId: string };
  /**
   * Edits `stayId`, and reopens it when `isExtension` is set. Otherwise creates a stay, with the
   * pets and schedule of `repeatedStayId` when that is given.
   */
  StayForm: { clientId: string; stayId?: string; isExtension?: boolean; repeatedStayId?: string };
  StayDetail: { stayId: string };
  StayPdf: { stayId: string };
  VisitLog: { visitId: string };
  /** Corrects the times of `visitId`, or adds a past visit to the stay. */
  VisitTimes: { stayId: string; visitId?: string };
  PhotoViewer: { visitId: string; photoId: string };
  CardPreview: { visitId: string };
  Paywall: { reason: PaywallReason };
  DeleteAccount: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
