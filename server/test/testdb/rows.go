package testdb

import (
	"context"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/postgres"
)

// InsertUser stores a user with a balance of 0 and returns its id.
func InsertUser(t require.TestingT, db postgres.Querier) uuid.UUID {
	userID := uuid.New()
	_, err := db.Exec(context.Background(), `INSERT INTO users (id, auth_subject, created_at) VALUES ($1, $2, now())`,
		userID, userID.String()+"@example.com")
	require.NoError(t, err)
	return userID
}

// InsertAttachment stores the row of an image, without its file and its turn, and returns its id.
func InsertAttachment(t require.TestingT, db postgres.Querier, huddleID uuid.UUID) uuid.UUID {
	attachmentID := uuid.New()
	_, err := db.Exec(context.Background(), `
		INSERT INTO attachments (id, huddle_id, kind, file_name, storage_path, mime_type, size_bytes,
			page_count, image_page_numbers, created_at)
		VALUES ($1, $2, 'image', 'sketch.png', 'sketch.png', 'image/png', 1, 0, '{}', now())`, attachmentID, huddleID)
	require.NoError(t, err)
	return attachmentID
}
