import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

import { useAccountSync } from '@/hooks/account/useAccountSync';
import { usePurchaseSync } from '@/hooks/billing/usePurchaseSync';
import { useDeletedClientPurge } from '@/hooks/client/useDeletedClientPurge';
import { useJournalSync } from '@/hooks/journal/useJournalSync';
import { useSitter } from '@/hooks/useSitter';
import { useVisitRecovery } from '@/hooks/visit/useVisitRecovery';
import { BusinessProfileScreen } from '@/screens/account/BusinessProfileScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { OnboardingScreen } from '@/screens/account/OnboardingScreen';
import { PaywallScreen } from '@/screens/billing/PaywallScreen';
import { ClientDetailScreen } from '@/screens/client/ClientDetailScreen';
import { ClientFormScreen } from '@/screens/client/ClientFormScreen';
import { StayPdfScreen } from '@/screens/pdf/StayPdfScreen';
import { PhotoViewerScreen } from '@/screens/photo/PhotoViewerScreen';
import { CardPreviewScreen } from '@/screens/reportCard/CardPreviewScreen';
import { StayDetailScreen } from '@/screens/stay/StayDetailScreen';
import { StayFormScreen } from '@/screens/stay/StayFormScreen';
import { VisitLogScreen } from '@/screens/visit/VisitLogScreen';
import { VisitTimesScreen } from '@/screens/visit/VisitTimesScreen';

export function SignedInNavigator() {
  const { businessName } = useSitter();

  // Background work that lasts as long as the session.
  useAccountSync();
  usePurchaseSync();
  useJournalSync();
  useVisitRecovery();
  useDeletedClientPurge();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {businessName === '' ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="ClientForm" component={ClientFormScreen} />
          <Stack.Screen name="StayDetail" component={StayDetailScreen} />
          <Stack.Screen name="StayForm" component={StayFormScreen} />
          <Stack.Screen name="StayPdf" component={StayPdfScreen} />
          <Stack.Screen name="VisitLog" component={VisitLogScreen} />
          <Stack.Screen name="VisitTimes" component={VisitTimesScreen} />
          <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          {/* A native modal would cover the app's dialogs and toasts. */}
          <Stack.Group screenOptions={{ animation: 'fade' }}>
            <Stack.Screen name="CardPreview" component={CardPreviewScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              // From iOS 26, dragging a zoomed photo to the right would start a swipe back.
              options={{ fullScreenGestureEnabled: false }}
            />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
