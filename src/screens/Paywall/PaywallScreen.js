import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Headline } from '../../components/common/Headline';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Tip } from '../../components/common/Tip';
import { ModeList } from '../../components/Navigation/ModeList';
import { AccessCard } from '../../components/Paywall/AccessCard';
import { ProductList } from '../../components/Paywall/ProductList';
import { VoiceWarning } from '../../components/Paywall/VoiceWarning';
import { MODES } from '../../constants/modes';
import { ROUTES } from '../../constants/routes';
import { useAccess } from '../../context/AccessContext';
import { RESTORE_ID, useStore } from '../../hooks/useStore';

const STORE_ERROR_NOTICES = {
  store_unavailable: {
    title: 'Store unavailable, try later',
    message: 'Check your connection. If you have paid, use Restore purchase.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You were not charged.' },
  refused: {
    title: 'The store refused the payment',
    message:
      'You were not charged. Check the payment method in your store account.',
  },
  nothing_to_restore: {
    title: 'No purchase to restore',
    message:
      'Sign in to the store account that you bought Niner with, then try again.',
  },
};

const PaywallScreen = ({ navigation }) => {
  const { hasAccess, entitlement } = useAccess();
  const store = useStore();
  const isSubscribed = hasAccess && entitlement.expiresAt !== null;
  const canPurchase = !hasAccess || isSubscribed;
  const modeVerb = hasAccess ? 'Open' : 'Preview';

  const footer = (store.error || hasAccess) && (
    <>
      {store.error && <Banner {...STORE_ERROR_NOTICES[store.error]} />}
      {hasAccess && (
        <Button
          variant="main"
          label="Continue"
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Page
      contentKey={hasAccess}
      header={<Header title="Access" onClose={navigation.goBack} />}
      footer={footer}
    >
      {hasAccess ? (
        <Headline text="You’re cleared" accent="for all five modes" />
      ) : (
        <Headline
          text="From Alfa"
          accent="to a full tower"
          description="Unlock all five modes and the whole phrasebook. Everything works offline."
        />
      )}
      <AccessCard />
      {isSubscribed && (
        <Tip>
          Change or cancel your subscription in your phone’s store account.
          Buying lifetime access does not cancel it.
        </Tip>
      )}
      {canPurchase && <VoiceWarning />}
      {canPurchase && (
        <ProductList
          catalog={store.catalog}
          ownedId={hasAccess ? entitlement.productId : null}
          pendingId={store.pendingId}
          onPurchase={store.requestPurchase}
          onRetry={store.loadCatalog}
        />
      )}
      <Button
        variant="link"
        label="Restore purchase"
        loading={store.pendingId === RESTORE_ID}
        disabled={store.pendingId !== null}
        onPress={store.requestRestore}
      />
      <Section title={hasAccess ? 'What you have' : 'Preview each mode'}>
        <ModeList
          getRowProps={mode => ({
            'aria-label': `${modeVerb} ${MODES[mode].title}`,
            onPress: () => navigation.navigate(ROUTES.Intro, { mode }),
          })}
        />
      </Section>
    </Page>
  );
};

export default PaywallScreen;
