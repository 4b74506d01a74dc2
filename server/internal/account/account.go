// Package account stores users and their settings.
package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"quintet/server/internal/apperror"
	"quintet/server/internal/notify"
	"quintet/server/internal/postgres"
)

// User is one account.
type User struct {
	ID uuid.UUID
	// AuthSubject is the normalized email address.
	AuthSubject   string
	DisplayName   string
	CreditBalance int
	Settings      Settings
	CreatedAt     time.Time
}

// Settings are shared by all of a user's devices.
type Settings struct {
	GlassesLinked bool    `json:"glassesLinked"`
	OpenMic       bool    `json:"openMic"`
	TextOnly      bool    `json:"textOnly"`
	VoiceSpeed    float64 `json:"voiceSpeed"`
}

// SettingsUpdate changes the settings that are not nil.
type SettingsUpdate struct {
	GlassesLinked *bool    `json:"glassesLinked,omitempty"`
	OpenMic       *bool    `json:"openMic,omitempty"`
	TextOnly      *bool    `json:"textOnly,omitempty"`
	VoiceSpeed    *float64 `json:"voiceSpeed,omitempty"`
}

// UserUpdate changes the fields that are not nil.
type UserUpdate struct {
	DisplayName *string
	Settings    SettingsUpdate
}

const userColumns = `id, auth_subject, display_name, credit_balance, settings, created_at`

// Get returns a user, or apperror.NotFound.
func Get(ctx context.Context, db postgres.Querier, userID uuid.UUID) (User, error) {
	return queryUser(ctx, db, `SELECT `+userColumns+` FROM users WHERE id = $1`, userID)
}

// GetByEmail returns the user with an address in any letter case, or apperror.NotFound.
func GetByEmail(ctx context.Context, db postgres.Querier, rawEmail string) (User, error) {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return User{}, err
	}
	return queryUser(ctx, db, `SELECT `+userColumns+` FROM users WHERE auth_subject = $1`, email)
}

// GetOrCreate returns the user with a normalized address. A new user has no credits.
func GetOrCreate(ctx context.Context, db postgres.Querier, email string, now time.Time) (User, error) {
	_, err := db.Exec(ctx, `INSERT INTO users (id, auth_subject, created_at) VALUES ($1, $2, $3)
		ON CONFLICT (auth_subject) DO NOTHING`, uuid.New(), email, now)
	if err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	return GetByEmail(ctx, db, email)
}

// Update applies update and notifies the user's devices. Turning GlassesLinked off revokes the glasses.
func Update(ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, update UserUpdate) (user User, err error) {
	if update.DisplayName != nil {
		update.DisplayName = new(strings.Join(strings.Fields(*update.DisplayName), " "))
	}
	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		user, err = queryUser(ctx, tx, `UPDATE users SET display_name = coalesce($2, display_name), settings = settings || $3
			WHERE id = $1 RETURNING `+userColumns, userID, update.DisplayName, update.Settings)
		if err != nil {
			return err
		}
		if !user.Settings.GlassesLinked {
			if err := revokeGlasses(ctx, tx, userID); err != nil {
				return err
			}
		}
		return notify.Publish(ctx, tx, notify.Event{Kind: notify.AccountChanged, UserID: userID})
	})
	return user, err
}

// revokeGlasses deletes the code first: that waits for a concurrent link, whose session it then sees.
func revokeGlasses(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM glasses_codes WHERE user_id = $1`, userID); err != nil {
		return fmt.Errorf("delete glasses code: %w", err)
	}
	if _, err := tx.Exec(ctx, `DELETE FROM device_sessions WHERE user_id = $1 AND kind = 'glasses'`, userID); err != nil {
		return fmt.Errorf("delete glasses sessions: %w", err)
	}
	return nil
}

func queryUser(ctx context.Context, db postgres.Querier, sql string, args ...any) (User, error) {
	rows, _ := db.Query(ctx, sql, args...)
	user, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[User])
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, apperror.New(apperror.NotFound, "user does not exist")
	}
	if err != nil {
		return User{}, fmt.Errorf("query user: %w", err)
	}
	return user, nil
}
