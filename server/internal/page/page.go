// Package page implements keyset pagination with opaque cursors.
package page

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"quintet/server/internal/apperror"
)

// Page is one part of a list.
type Page[Item any] struct {
	Items []Item
	// NextCursor is nil on the last page.
	NextCursor *string
}

// New makes a page from the rows of a query whose limit was size + 1.
func New[Item, Key any](rows []Item, size int, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= size {
		return Page[Item]{Items: rows}, nil
	}
	key, err := json.Marshal(getKey(rows[size-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: rows[:size], NextCursor: new(base64.RawURLEncoding.EncodeToString(key))}, nil
}

// ParseCursor returns the key of the previous page's last item, or firstKey for an empty cursor.
func ParseCursor[Key any](cursor string, firstKey Key) (Key, error) {
	if cursor == "" {
		return firstKey, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, apperror.New(apperror.InvalidRequest, "cursor is not a nextCursor of this list")
	}
	return key, nil
}
