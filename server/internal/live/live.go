// Package live runs active huddles, and owns the transactions that span huddles and credits.
package live

// Service is the entry to the package.
type Service struct{}
