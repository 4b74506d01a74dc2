import { Button, Sheet, Text } from '@quintet/design';
import { useState } from 'react';
import type { Checkout, PaymentOutcome } from './FakeBilling';

export function PaymentSheet({ checkout }: { checkout: Checkout }) {
  const [outcome, setOutcome] = useState<PaymentOutcome | null>(null);
  const creditCount = checkout.packId.replace('credits-', '');

  return (
    <Sheet
      isVisible={outcome === null}
      title="Test payment"
      onClose={() => setOutcome('cancel')}
      // The app may answer with a sheet of its own, which iOS shows only after this one is gone.
      onHidden={() => checkout.finish(outcome ?? 'cancel')}
    >
      <Text color="textSecondary">
        This development build has no store, and charges no money. Choose how the payment for{' '}
        {creditCount} credits ends.
      </Text>
      <Button label="Pay" onPress={() => setOutcome('pay')} />
      <Button label="Fail" variant="danger" onPress={() => setOutcome('fail')} />
      <Button label="Cancel" variant="secondary" onPress={() => setOutcome('cancel')} />
    </Sheet>
  );
}
