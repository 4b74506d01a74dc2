import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';
import { useConfirmPayment } from '../../api/credits';
import { useServices } from '../../services/ServicesContext';
import {
  buyPack,
  recoverPurchases,
  restorePurchases,
  type PurchaseContext,
  type PurchaseOutcome,
} from '../purchases';

export type PurchaseCommand = { name: 'buy'; packId: string } | { name: 'restore' | 'recover' };

/** The last outcome. It is shared because a recovery can finish while Credits is closed. */
export const usePurchaseOutcome = create<PurchaseOutcome | null>(() => null);

export function setPurchaseOutcome(outcome: PurchaseOutcome | null) {
  usePurchaseOutcome.setState(outcome, true);
}

const isPaymentUnconfirmed = () => usePurchaseOutcome.getState()?.name === 'unconfirmed';

/** An unconfirmed payment stays on screen, and is retried, until the server answers. */
export function dismissPurchaseOutcome() {
  if (!isPaymentUnconfirmed()) setPurchaseOutcome(null);
}

function runCommand(context: PurchaseContext, command: PurchaseCommand) {
  switch (command.name) {
    case 'buy':
      return buyPack(context, command.packId);
    case 'restore':
      return restorePurchases(context);
    case 'recover':
      return recoverPurchases(context);
  }
}

export function usePurchaseCommand() {
  const { billing, storage } = useServices();
  const confirmPayment = useConfirmPayment();
  return useMutation({
    // Commands run one at a time, because each rewrites the stored payments.
    scope: { id: 'purchases' },
    mutationFn: async (command: PurchaseCommand) =>
      billing && runCommand({ billing, storage, confirmPayment }, command),
    onSuccess: outcome => {
      // Null while a payment is unconfirmed means that another browser tab has confirmed it.
      if (outcome || isPaymentUnconfirmed()) setPurchaseOutcome(outcome);
    },
    onError: (_error, command) => {
      setPurchaseOutcome({ name: command.name === 'buy' ? 'paymentFailed' : 'restoreFailed' });
    },
  });
}
