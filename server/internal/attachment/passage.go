package attachment

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"quintet/server/internal/attachment/document"
	"quintet/server/internal/postgres"
)

// maxPassageBytes lets several passages fit the budget of a 4,096-token context.
const maxPassageBytes = 700

// passageBoundaries are the preferred ends of a passage, best first.
var passageBoundaries = []string{"\n\n", ".\n", ". ", "。", "\n", " "}

// splitPassages cuts pages into passages. None spans two pages.
func splitPassages(pages []document.Page) []document.Page {
	var passages []document.Page
	for _, page := range pages {
		for rest := page.Text; rest != ""; {
			text := truncateText(rest, maxPassageBytes)
			passages = append(passages, document.Page{Number: page.Number, Text: strings.TrimSpace(text)})
			rest = strings.TrimSpace(rest[len(text):])
		}
	}
	return passages
}

// truncateText returns a prefix of at most maxBytes, ending at a boundary in its second half if there is one.
func truncateText(text string, maxBytes int) string {
	if len(text) <= maxBytes {
		return text
	}
	for _, boundary := range passageBoundaries {
		if index := strings.LastIndex(text[:maxBytes], boundary); index >= maxBytes/2 {
			return text[:index+len(boundary)]
		}
	}
	for maxBytes > 0 && !utf8.RuneStart(text[maxBytes]) {
		maxBytes--
	}
	return text[:maxBytes]
}

func insertPassages(ctx context.Context, db postgres.Querier, attachmentID uuid.UUID, passages []document.Page) error {
	var pageNumbers []int
	var texts, searchTexts []string
	for index, passage := range passages {
		var terms []string
		if index < MaxSearchedPassageCount {
			terms = listSearchTerms(passage.Text)
		}
		pageNumbers = append(pageNumbers, passage.Number)
		texts = append(texts, passage.Text)
		searchTexts = append(searchTexts, strings.Join(terms, " "))
	}
	_, err := db.Exec(ctx, `INSERT INTO attachment_passages (attachment_id, passage_index, page_number, text, search_vector)
		SELECT $1, ordinal - 1, page_number, text, strip(to_tsvector('english', search_text))
		FROM unnest($2::integer[], $3::text[], $4::text[]) WITH ORDINALITY AS passage (page_number, text, search_text, ordinal)`,
		attachmentID, pageNumbers, texts, searchTexts)
	if err != nil {
		return fmt.Errorf("insert passages of attachment %s: %w", attachmentID, err)
	}
	return nil
}
