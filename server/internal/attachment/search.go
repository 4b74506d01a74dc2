package attachment

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"quintet/server/internal/postgres"
)

const (
	// maxQueryTermCount keeps the end of a long turn, where its question usually is.
	maxQueryTermCount = 200
	maxCandidateCount = 32
	// MaxSearchedPassageCount bounds the search of one file, which every turn waits for. It is about 3 MB of text.
	MaxSearchedPassageCount = 5000
)

type storedPassage struct {
	AttachmentID uuid.UUID
	PassageIndex int
	PageNumber   int
	Text         string
}

// listPagePassages returns the passages of pageNumbers, in the order of attachmentIDs. The pages
// of a file take turns, so that a small budget holds the start of each.
func listPagePassages(ctx context.Context, db postgres.Querier, attachmentIDs []uuid.UUID, pageNumbers []int) ([]storedPassage, error) {
	if len(pageNumbers) == 0 {
		return nil, nil
	}
	return queryPassages(ctx, db, `SELECT attachment_id, passage_index, page_number, text
		FROM attachment_passages WHERE attachment_id = ANY($1) AND page_number = ANY($2)
		ORDER BY array_position($1, attachment_id),
			row_number() OVER (PARTITION BY attachment_id, page_number ORDER BY passage_index),
			array_position($2, page_number)
		LIMIT $3`, attachmentIDs, pageNumbers, maxCandidateCount)
}

// listOpeningPassages returns the first passageCount passages of each file. The files take turns.
func listOpeningPassages(ctx context.Context, db postgres.Querier, attachmentIDs []uuid.UUID, passageCount int) ([]storedPassage, error) {
	if len(attachmentIDs) == 0 {
		return nil, nil
	}
	return queryPassages(ctx, db, `SELECT attachment_id, passage_index, page_number, text
		FROM attachment_passages WHERE attachment_id = ANY($1) AND passage_index < $2
		ORDER BY passage_index, array_position($1, attachment_id)`, attachmentIDs, passageCount)
}

// searchPassages ranks passages by the inverse document frequency of the terms that they hold.
// ts_rank would weigh a word on every page the same as a word on one.
func searchPassages(ctx context.Context, db postgres.Querier, attachmentIDs []uuid.UUID, terms []string) ([]storedPassage, error) {
	searchText := strings.Join(terms[max(0, len(terms)-maxQueryTermCount):], " ")
	return queryPassages(ctx, db, `
		WITH terms AS MATERIALIZED (
			SELECT lexeme, quote_literal(lexeme)::tsquery AS query FROM unnest(to_tsvector('english', $2))
		), passages AS MATERIALIZED (
			SELECT attachment_id, passage_index, search_vector FROM attachment_passages
			WHERE attachment_id = ANY($1) AND passage_index < $4
		), matches AS (
			SELECT attachment_id, passage_index, count(*) OVER (PARTITION BY lexeme) AS match_count
			FROM passages JOIN terms ON search_vector @@ query
		), scores AS (
			SELECT attachment_id, passage_index,
				sum(ln(((SELECT count(*) FROM passages) + 1) / match_count::float)) AS score
			FROM matches GROUP BY attachment_id, passage_index
			ORDER BY score DESC, array_position($1, attachment_id), passage_index LIMIT $3
		)
		SELECT attachment_id, passage_index, page_number, text
		FROM scores JOIN attachment_passages USING (attachment_id, passage_index)
		ORDER BY score DESC, array_position($1, attachment_id), passage_index`,
		attachmentIDs, searchText, maxCandidateCount, MaxSearchedPassageCount)
}

func queryPassages(ctx context.Context, db postgres.Querier, sql string, args ...any) ([]storedPassage, error) {
	rows, _ := db.Query(ctx, sql, args...)
	passages, err := pgx.CollectRows(rows, pgx.RowToStructByName[storedPassage])
	if err != nil {
		return nil, fmt.Errorf("query passages: %w", err)
	}
	return passages, nil
}
