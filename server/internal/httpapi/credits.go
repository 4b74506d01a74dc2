package httpapi

import (
	"context"

	"quintet/server/api"
	"quintet/server/internal/credit"
)

// GetCredits implements GET /credits.
func (h *Handlers) GetCredits(ctx context.Context, request api.GetCreditsRequestObject) (api.GetCreditsResponseObject, error) {
	userID := getSession(ctx).UserID
	ledger, err := h.Credits.ListEntries(ctx, userID, getOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	packs, err := h.Credits.ListPacks(ctx)
	if err != nil {
		return nil, err
	}
	balance, err := h.Credits.GetBalance(ctx, userID)
	return api.GetCredits200JSONResponse{
		Balance:       balance,
		Packs:         mapItems(packs, formatPack),
		LedgerEntries: mapItems(ledger.Items, formatLedgerEntry),
		NextCursor:    ledger.NextCursor,
	}, err
}

// ListCreditHistory implements GET /credits/history.
func (h *Handlers) ListCreditHistory(
	ctx context.Context, request api.ListCreditHistoryRequestObject,
) (api.ListCreditHistoryResponseObject, error) {
	history, err := h.Credits.ListHistory(ctx, getSession(ctx).UserID, getOrZero(request.Params.Cursor))
	return api.ListCreditHistory200JSONResponse{
		Entries: mapItems(history.Items, formatLedgerEntry), NextCursor: history.NextCursor,
	}, err
}

// ConfirmPayment implements POST /credits/confirm.
func (h *Handlers) ConfirmPayment(ctx context.Context, request api.ConfirmPaymentRequestObject) (api.ConfirmPaymentResponseObject, error) {
	purchase, err := h.Credits.ConfirmPayment(ctx, getSession(ctx).UserID, request.Body.PaymentID)
	return api.ConfirmPayment200JSONResponse(purchase), err
}

func formatPack(pack credit.Pack) api.CreditPack {
	return api.CreditPack{ID: pack.ID, Credits: pack.Credits, PriceMinor: pack.PriceMinor, Currency: pack.Currency}
}

func formatLedgerEntry(entry credit.Entry) api.LedgerEntry {
	return api.LedgerEntry{
		ID:          entry.ID,
		Delta:       entry.Delta,
		Reason:      api.LedgerReason(entry.Reason),
		HuddleID:    entry.HuddleID,
		HuddleTitle: entry.HuddleTitle,
		PaymentID:   entry.PaymentID,
		CreatedAt:   entry.CreatedAt.UTC(),
	}
}
