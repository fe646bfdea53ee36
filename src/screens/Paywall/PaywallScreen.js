import MicOff from 'lucide-react-native/icons/mic-off';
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
import { MODES } from '../../constants/modes';
import { ROUTES } from '../../constants/routes';
import { useAccess } from '../../context/AccessContext';
import { useMicrophone } from '../../context/MicrophoneContext';
import { RESTORE_ID, useStore } from '../../hooks/useStore';

const STORE_ERROR_TITLES = {
  store_unavailable: 'Store unavailable, try later',
  cancelled: 'Purchase cancelled. You were not charged.',
  refused: 'The store refused the payment. You were not charged.',
  nothing_to_restore: 'No purchase to restore on this store account.',
};

const PERMISSION_WARNING =
  'Practice needs the microphone, which is not allowed yet';
const DOWNLOAD_WARNING = 'Practice needs the English speech download first';

const MICROPHONE_WARNINGS = {
  permission_required: PERMISSION_WARNING,
  permission_blocked: PERMISSION_WARNING,
  download_required: DOWNLOAD_WARNING,
  downloading: DOWNLOAD_WARNING,
  unsupported: 'Voice practice will not work on this phone',
};

const PaywallScreen = ({ navigation }) => {
  const { hasAccess, entitlement } = useAccess();
  const store = useStore();
  const microphoneWarning = MICROPHONE_WARNINGS[useMicrophone().status];
  const isSubscribed = hasAccess && entitlement.expiresAt !== null;
  const canPurchase = !hasAccess || isSubscribed;

  const footer = (store.error || hasAccess) && (
    <>
      {store.error && <Banner title={STORE_ERROR_TITLES[store.error]} />}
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
      // The key resets the scroll position after a purchase.
      key={hasAccess}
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
      {canPurchase && microphoneWarning && (
        <Banner
          icon={MicOff}
          title={microphoneWarning}
          message="Without speech recognition on the phone, you can read and listen in Learn, but Niner cannot hear or grade you."
        />
      )}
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
            'aria-label': `Preview ${MODES[mode].title}`,
            onPress: () => navigation.navigate(ROUTES.Intro, { mode }),
          })}
        />
      </Section>
    </Page>
  );
};

export default PaywallScreen;
