// Package speech transcribes the user's audio and synthesizes the advisors' voices.
package speech

// Service is the entry to the package.
type Service struct{}
