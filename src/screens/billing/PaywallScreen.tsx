import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelYearlyBanner } from '@/components/billing/CancelYearlyBanner';
import { PaywallFooter } from '@/components/billing/PaywallFooter';
import { PaywallHero } from '@/components/billing/PaywallHero';
import { PlanComparison } from '@/components/billing/PlanComparison';
import { ProductPicker } from '@/components/billing/ProductPicker';
import { PurchaseSuccess } from '@/components/billing/PurchaseSuccess';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useProducts } from '@/hooks/billing/useProducts';
import { usePurchase } from '@/hooks/billing/usePurchase';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { ScreenProps } from '@/navigation/routes';
import type { ProductId } from '@/platform/billing';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason } = route.params;
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const purchase = usePurchase();
  const { products, isLoading, loadProducts } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>('visitail.pro.yearly');

  const offeredProducts = purchase.isUpgrade
    ? products.filter(({ productId }) => productId === 'visitail.pro.lifetime')
    : products;
  const selectedProduct =
    offeredProducts.find(({ productId }) => productId === selectedId) ?? offeredProducts[0];

  function handleContinue() {
    // When Pro expires with the form open, the form below still holds what was typed.
    const isAboveClientForm = navigation.getState().routes.at(-2)?.name === 'ClientForm';
    if (reason === 'client_limit' && !isAboveClientForm) navigation.replace('ClientForm', {});
    else navigation.goBack();
  }

  if (purchase.isComplete) {
    return (
      <PurchaseSuccess
        reason={reason}
        hasRenewingSubscription={purchase.hasRenewingSubscription}
        onContinue={handleContinue}
      />
    );
  }

  // On a short screen it follows the prices, which are then visible without scrolling.
  const comparison = !purchase.isUpgrade && <PlanComparison />;
  const restoreButton = (
    <Button
      variant="text"
      size="compact"
      label={t('billing.restore')}
      aria-label={t('billing.restorePurchases')}
      disabled={purchase.isBusy && !purchase.isRestoring}
      onPress={purchase.restoreProducts}
    />
  );

  return (
    <Screen
      background="tinted"
      header={<ScreenHeader title={t('billing.title')} rightAction={restoreButton} />}
      footer={
        <PaywallFooter
          purchase={purchase}
          product={selectedProduct}
          isLoadingProducts={isLoading}
          onLoadProducts={loadProducts}
          onClose={() => navigation.goBack()}
        />
      }
    >
      <PaywallHero
        headline={t(purchase.isUpgrade ? 'billing.upgradeHeadline' : 'billing.headline')}
        message={t(purchase.isUpgrade ? 'billing.upgradeMessage' : `billing.reasons.${reason}`)}
      />
      {!isShortScreen && comparison}
      {selectedProduct && (
        <ProductPicker
          products={offeredProducts}
          selectedProduct={selectedProduct}
          onSelect={setSelectedId}
        />
      )}
      {!selectedProduct && isLoading && <LoadingState message={t('billing.loadingPrices')} />}
      {isShortScreen && comparison}
      {purchase.hasRenewingSubscription && <CancelYearlyBanner />}
    </Screen>
  );
}
