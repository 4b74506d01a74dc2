package huddle

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/page"
	"quintet/server/internal/postgres"
)

const (
	huddlePageSize = 30
	turnPageSize   = 500
)

type huddleKey struct {
	LastActivityAt time.Time `json:"at"`
	ID             uuid.UUID `json:"id"`
}

var firstHuddleKey = huddleKey{LastActivityAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// List returns the user's huddles by last activity, newest first. With a query, it returns those
// whose title or played text has, for each word of the query, a word that starts with it.
func List(ctx context.Context, db postgres.Querier, userID uuid.UUID, query, cursor string) (page.Page[Huddle], error) {
	after, err := page.ParseCursor(cursor, firstHuddleKey)
	if err != nil {
		return page.Page[Huddle]{}, err
	}
	var huddles []Huddle
	if isBlank(query) {
		huddles, err = queryAll[Huddle](ctx, db, "huddles", selectUserHuddles+`
			AND (last_activity_at, id) < ($2, $3) ORDER BY last_activity_at DESC, id DESC LIMIT $4`,
			userID, after.LastActivityAt, after.ID, huddlePageSize+1)
	} else {
		huddles, err = search(ctx, db, userID, query, after, huddlePageSize+1)
	}
	if err != nil {
		return page.Page[Huddle]{}, err
	}
	return page.New(huddles, huddlePageSize, func(h Huddle) huddleKey { return huddleKey{h.LastActivityAt, h.ID} })
}

// TurnQuery selects one page of a huddle's turns.
type TurnQuery struct {
	UserID       uuid.UUID
	HuddleID     uuid.UUID
	Cursor       string
	IsDescending bool
}

// ListTurns returns the played and pending turns of the user's huddle by sequence.
func ListTurns(ctx context.Context, db postgres.Querier, query TurnQuery) (page.Page[Turn], error) {
	if _, err := Get(ctx, db, query.UserID, query.HuddleID); err != nil {
		return page.Page[Turn]{}, err
	}
	firstSequence, order := int32(0), `sequence > $2 ORDER BY sequence`
	if query.IsDescending {
		firstSequence, order = math.MaxInt32, `sequence < $2 ORDER BY sequence DESC`
	}
	sequence, err := page.ParseCursor(query.Cursor, firstSequence)
	if err != nil {
		return page.Page[Turn]{}, err
	}
	turns, err := queryAll[Turn](ctx, db, "turns",
		fmt.Sprintf(`%s AND status <> 'discarded' AND %s LIMIT $3`, selectHuddleTurns, order),
		query.HuddleID, sequence, turnPageSize+1)
	if err != nil {
		return page.Page[Turn]{}, err
	}
	return page.New(turns, turnPageSize, func(t Turn) int { return t.Sequence })
}
