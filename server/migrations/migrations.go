// Package migrations embeds the SQL migrations. Never edit a released one: add a new one.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
