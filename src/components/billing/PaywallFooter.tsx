import { useTranslation } from 'react-i18next';

import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';
import { PRODUCT_KEYS } from './productKeys';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import type { LabeledAction } from '@/components/common/useGuardedPress';
import { LegalLinks } from '@/components/settings/LegalLinks';
import type { Purchase } from '@/hooks/billing/usePurchase';
import type { Product } from '@/platform/billing';

interface PaywallFooterProps {
  purchase: Purchase;
  /** Undefined while the store has supplied no price. */
  product: Product | undefined;
  isLoadingProducts: boolean;
  onLoadProducts: () => void;
  onClose: () => void;
}

export function PaywallFooter({
  purchase,
  product,
  isLoadingProducts,
  onLoadProducts,
  onClose,
}: PaywallFooterProps) {
  const { t } = useTranslation();
  const { notice } = purchase;

  // While a payment is unsettled, the button never starts a second one.
  function getMainAction(): LabeledAction & { disabled?: boolean } {
    if (notice === 'verification_delayed')
      return { label: t('billing.checkAgain'), onPress: purchase.verifyAgain };
    if (notice === 'pending') return { label: t('common.done'), onPress: onClose };
    if (product) {
      return {
        label: t(`billing.products.${PRODUCT_KEYS[product.productId]}.purchase`),
        onPress: () => purchase.buyProduct(product.productId),
      };
    }
    return {
      label: t(isLoadingProducts ? 'common.continue' : 'common.retry'),
      disabled: isLoadingProducts,
      onPress: onLoadProducts,
    };
  }

  return (
    <>
      {notice && <PurchaseNoticeBanner notice={notice} />}
      {!notice && !product && !isLoadingProducts && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('billing.storeUnavailable.title')}
          message={t('billing.storeUnavailable.message')}
        />
      )}
      <Button disabled={purchase.isRestoring} {...getMainAction()} />
      <LegalLinks
        leadingText={
          product &&
          t(`billing.products.${PRODUCT_KEYS[product.productId]}.summary`, {
            price: product.displayPrice,
          })
        }
      />
    </>
  );
}
