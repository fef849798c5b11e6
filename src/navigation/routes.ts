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
  StayForm: {
    clientId: string;
    /** The stay to edit. Without it, the form creates one. */
    stayId?: string;
    /** Saving reopens `stayId`. */
    isExtension?: boolean;
    /** The stay whose pets and schedule the new stay copies. */
    repeatedStayId?: string;
    /** The Client Form has just created `clientId`. */
    isNewClient?: boolean;
  };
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
