package huddle_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/test/testdb"
)

type fixture struct {
	t      *testing.T
	pool   *pgxpool.Pool
	userID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	pool := testdb.New(t)
	return fixture{t, pool, testdb.InsertUser(t, pool)}
}

func (f fixture) inTransaction(run func(tx pgx.Tx) error) {
	require.NoError(f.t, pgx.BeginFunc(f.t.Context(), f.pool, run))
}

// insertHuddle stores a huddle with one played turn for each text. All huddles have the same timestamp.
func (f fixture) insertHuddle(topic string, texts ...string) (inserted huddle.Huddle) {
	f.inTransaction(func(tx pgx.Tx) (err error) {
		draft := huddle.Draft{ID: uuid.New(), Topic: topic}
		if inserted, err = huddle.Insert(f.t.Context(), tx, f.userID, draft, time.Unix(1e9, 0)); err != nil {
			return err
		}
		_, err = tx.Exec(f.t.Context(), `
			INSERT INTO turns (id, huddle_id, round_id, sequence, speaker, text, status, created_at)
			SELECT gen_random_uuid(), $1, $1, sequence, 'user', text, 'played', now()
			FROM unnest($2::text[]) WITH ORDINALITY AS turn (text, sequence)`, inserted.ID, texts)
		return err
	})
	return inserted
}

// listTitles reads every page.
func (f fixture) listTitles(query string) []string {
	titles := []string{}
	for cursor := new(""); cursor != nil; {
		found, err := huddle.List(f.t.Context(), f.pool, f.userID, query, *cursor)
		require.NoError(f.t, err)
		for _, item := range found.Items {
			titles = append(titles, item.Title)
		}
		cursor = found.NextCursor
	}
	return titles
}

func TestPagesHoldEachHuddleOnceAlsoWhenTimestampsAreEqual(t *testing.T) {
	f := newFixture(t)
	var expected []string
	for index := range 65 {
		expected = append(expected, f.insertHuddle(fmt.Sprintf("Plan %d", index)).Title)
	}
	require.NoError(t, huddle.IndexInactive(t.Context(), f.pool))

	require.ElementsMatch(t, expected, f.listTitles(""))
	require.ElementsMatch(t, expected, f.listTitles("plan"))
}

func TestLatestActivityComesFirst(t *testing.T) {
	f := newFixture(t)
	recent := f.insertHuddle("Recent")
	f.insertHuddle("Older")

	recent.LastActivityAt = recent.LastActivityAt.Add(time.Second)
	f.inTransaction(func(tx pgx.Tx) error {
		_, err := huddle.Save(t.Context(), tx, recent)
		return err
	})

	require.Equal(t, []string{"Recent", "Older"}, f.listTitles(""))
}

func TestSearchMatchesPrefixesOfEveryWordInAnyLanguage(t *testing.T) {
	f := newFixture(t)
	f.insertHuddle("Bakery", "The rent is high.", "Ask the café next door.")
	f.insertHuddle("Umzug", "Die Straße ist laut. Rentner wohnen dort.")
	f.insertHuddle("引っ越し", "来月東京に引っ越すべきですか")
	f.insertHuddle("Переезд", "Аренда слишком высокая")

	for query, expected := range map[string][]string{
		"bak":          {"Bakery"},
		"REN":          {"Bakery", "Umzug"},
		"cafe ren":     {"Bakery"},
		"strasse":      {"Umzug"},
		"東京":           {"引っ越し"},
		"京":            {"引っ越し"},
		"京都":           {},
		"аренд":        {"Переезд"},
		"ent":          {},
		"rent' | a:*)": {"Bakery"},
		"%":            {},
	} {
		require.ElementsMatch(t, expected, f.listTitles(query), query)
	}
}

func TestSearchIgnoresUnplayedSegments(t *testing.T) {
	f := newFixture(t)
	f.insertHuddle("Bakery", "Heard.")
	_, err := f.pool.Exec(t.Context(), `UPDATE turns SET segments = '{Heard., Unplayed.}', status = 'pending'`)
	require.NoError(t, err)

	require.Empty(t, f.listTitles("unplayed"))
}

func TestSearchSeesARenameAtOnce(t *testing.T) {
	f := newFixture(t)
	inserted := f.insertHuddle("Bakery")
	require.Empty(t, f.listTitles("lease"))

	f.inTransaction(func(tx pgx.Tx) error {
		_, err := huddle.Rename(t.Context(), tx, f.userID, inserted.ID, " The\nlease ")
		return err
	})

	require.Equal(t, []string{"The lease"}, f.listTitles("lease"))
}

func TestSearchHandlesMoreDistinctWordsThanATsvectorHolds(t *testing.T) {
	f := newFixture(t)
	words := make([]string, 30_000)
	for index := range words {
		words[index] = fmt.Sprintf("%05d%s", index, strings.Repeat("x", 40))
	}
	f.insertHuddle("Bakery", strings.Join(words, " "))

	require.Equal(t, []string{"Bakery"}, f.listTitles(words[7]))
}

func TestListsOmitOtherUsersAndHiddenHuddles(t *testing.T) {
	f := newFixture(t)
	f.insertHuddle("Bakery, hidden")
	require.NoError(t, huddle.IndexInactive(t.Context(), f.pool))
	f.inTransaction(func(tx pgx.Tx) error { return huddle.HideAll(t.Context(), tx, f.userID, time.Now()) })
	fixture{t, f.pool, testdb.InsertUser(t, f.pool)}.insertHuddle("Bakery, foreign")
	require.NoError(t, huddle.IndexInactive(t.Context(), f.pool))

	require.Empty(t, f.listTitles(""))
	require.Empty(t, f.listTitles("bakery"))
}

func TestLongTopicGivesATitleWithinTheLimit(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, strings.Repeat("🚀", 119)+"…", f.insertHuddle(strings.Repeat("🚀", 500)).Title)
}

func TestMalformedCursorIsInvalid(t *testing.T) {
	f := newFixture(t)

	for _, cursor := range []string{"%%%", "MTIz"} {
		_, err := huddle.List(t.Context(), f.pool, f.userID, "", cursor)
		require.Equal(t, apperror.InvalidRequest, apperror.GetCode(err))
	}
}

func TestTurnsArePagedInBothOrders(t *testing.T) {
	f := newFixture(t)
	inserted := f.insertHuddle("Bakery", make([]string, 501)...)

	for isDescending, expectedSequence := range map[bool]int{false: 501, true: 1} {
		query := huddle.TurnQuery{UserID: f.userID, HuddleID: inserted.ID, IsDescending: isDescending}
		first, err := huddle.ListTurns(t.Context(), f.pool, query)
		require.NoError(t, err)
		query.Cursor = *first.NextCursor
		second, err := huddle.ListTurns(t.Context(), f.pool, query)
		require.NoError(t, err)

		require.Len(t, first.Items, 500)
		require.Len(t, second.Items, 1)
		require.Equal(t, expectedSequence, second.Items[0].Sequence)
		require.Nil(t, second.NextCursor)
	}
}
