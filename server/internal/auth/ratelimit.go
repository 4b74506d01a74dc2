package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"quintet/server/internal/apperror"
	"quintet/server/internal/postgres"
)

// RateLimit allows MaxCount requests per subject in each Window, across all instances.
type RateLimit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// The limits on routes that take no token. Signing in resets those of the email address.
var (
	CodesPerEmail         = RateLimit{"codes per email address", 5, 15 * time.Minute}
	DailyCodesPerEmail    = RateLimit{"daily codes per email address", 20, 24 * time.Hour}
	CodesPerClient        = RateLimit{"codes per client", 60, 10 * time.Minute}
	SignInsPerClient      = RateLimit{"sign-in attempts per client", 120, 10 * time.Minute}
	GlassesLinksPerClient = RateLimit{"link attempts per client", 20, 10 * time.Minute}
)

// One subscriber controls a whole IPv6 prefix of this length.
const ipv6ClientPrefixLength = 64

func getClientKey(client netip.Addr) string {
	if client = client.Unmap(); client.Is6() {
		return netip.PrefixFrom(client, ipv6ClientPrefixLength).Masked().String()
	}
	return client.String()
}

// countRequest returns apperror.RateLimited if subject has exceeded one of the limits.
func (s *Service) countRequest(ctx context.Context, subject string, limits ...RateLimit) error {
	now := s.Clock.Now()
	for _, limit := range limits {
		var requestCount int
		err := s.Pool.QueryRow(ctx, `INSERT INTO rate_limits AS counter VALUES ($1, 1, $3)
			ON CONFLICT (key_hash) DO UPDATE SET
				request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
				expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
			RETURNING request_count`, s.computeHash(limit.Name, subject), now, now.Add(limit.Window)).Scan(&requestCount)
		if err != nil {
			return fmt.Errorf("count %s: %w", limit.Name, err)
		}
		if requestCount > limit.MaxCount {
			return apperror.New(apperror.RateLimited, "%s are limited to %d in %s", limit.Name, limit.MaxCount, limit.Window)
		}
	}
	return nil
}

func (s *Service) resetRateLimits(ctx context.Context, db postgres.Querier, subject string, limits ...RateLimit) error {
	for _, limit := range limits {
		if _, err := db.Exec(ctx, `DELETE FROM rate_limits WHERE key_hash = $1`, s.computeHash(limit.Name, subject)); err != nil {
			return fmt.Errorf("reset %s: %w", limit.Name, err)
		}
	}
	return nil
}
