package huddle

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"quintet/server/internal/postgres"
)

const (
	// indexBatchSize bounds the work that one search does before it answers.
	indexBatchSize = 50
	// maxTermCount terms of maxTermSize bytes, with their keys, fit the 1 MB of a tsvector.
	maxTermCount = 24_000
)

// IndexJob brings the search terms of inactive huddles up to date. Indexing is kept off the live
// path: a search first indexes what this job has not reached yet, such as the active huddle.
type IndexJob struct{}

// Kind implements queue.Job.
func (IndexJob) Kind() string { return "index_huddles" }

const selectUnindexed = `SELECT id, user_id FROM huddles WHERE NOT is_indexed AND deleted_at IS NULL`

// IndexInactive runs IndexJob.
func IndexInactive(ctx context.Context, db postgres.Querier) error {
	for {
		indexedCount, err := indexAll(ctx, db, selectUnindexed+` AND status <> 'active' LIMIT $1`, indexBatchSize)
		if err != nil || indexedCount < indexBatchSize {
			return err
		}
	}
}

func search(
	ctx context.Context, db postgres.Querier, userID uuid.UUID, query string, after huddleKey, limit int,
) ([]Huddle, error) {
	terms := getOwnerTerms(userID, query)
	if len(terms) == 0 {
		return nil, nil
	}
	_, err := indexAll(ctx, db,
		selectUnindexed+` AND user_id = $1 ORDER BY last_activity_at DESC LIMIT $2`, userID, indexBatchSize)
	if err != nil {
		return nil, err
	}
	// A term holds no quote or backslash. The subquery hides the terms from the planner, which for a
	// common word would read every tsvector instead of the index.
	prefixQuery := "'" + strings.Join(terms, "':* & '") + "':*"
	return queryAll[Huddle](ctx, db, "matching huddles", `
		WITH matches AS MATERIALIZED (
			SELECT huddle_id FROM huddle_search_terms WHERE terms @@ (SELECT $5::text::tsquery))
		`+selectUserHuddles+` AND (id IN (SELECT huddle_id FROM matches)) IS TRUE
			AND (last_activity_at, id) < ($2, $3) ORDER BY last_activity_at DESC, id DESC LIMIT $4`,
		userID, after.LastActivityAt, after.ID, limit, prefixQuery)
}

// indexAll indexes the huddles that sql selects, and returns their number.
func indexAll(ctx context.Context, db postgres.Querier, sql string, args ...any) (int, error) {
	refs, err := queryAll[Ref](ctx, db, "unindexed huddles", sql, args...)
	if err != nil {
		return 0, err
	}
	for _, ref := range refs {
		if err := indexHuddle(ctx, db, ref); err != nil {
			return 0, fmt.Errorf("index huddle %s: %w", ref.ID, err)
		}
	}
	return len(refs), nil
}

func indexHuddle(ctx context.Context, db postgres.Querier, ref Ref) error {
	var version int
	var text string
	// The aggregates yield one row also if the huddle has just been purged.
	err := db.QueryRow(ctx, `
		SELECT coalesce(max(version), 0), concat_ws(' ', max(title), max(topic),
			(SELECT string_agg(text, ' ' ORDER BY sequence) FROM turns WHERE huddle_id = $1))
		FROM huddles WHERE id = $1`, ref.ID).Scan(&version, &text)
	if err != nil {
		return err
	}
	terms := getOwnerTerms(ref.UserID, text)
	_, err = db.Exec(ctx, `
		WITH outdated AS (UPDATE huddles SET indexed_version = $2 WHERE id = $1 AND indexed_version < $2 RETURNING id)
		INSERT INTO huddle_search_terms (huddle_id, terms) SELECT id, array_to_tsvector($3::text[]) FROM outdated
		ON CONFLICT (huddle_id) DO UPDATE SET terms = excluded.terms`,
		ref.ID, version, terms[:min(len(terms), maxTermCount)])
	return err
}

// getOwnerTerms prefixes each term of text with the start of userID, so that the time of a search
// depends on the size of that account and not on the size of the database.
func getOwnerTerms(userID uuid.UUID, text string) []string {
	key := userID.String()[:8]
	terms := splitTerms(text)
	for index, term := range terms {
		terms[index] = key + term
	}
	return terms
}
