package attachment_test

import (
	"io/fs"
	"log/slog"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/attachment"
	"quintet/server/test/testserver"
)

// huddleFixture is one huddle and its owner.
type huddleFixture struct {
	t      *testing.T
	server *testserver.Server
	client *testserver.Client
	id     uuid.UUID
	// path is the route of the huddle's attachments.
	path string
}

func newHuddle(t *testing.T) huddleFixture {
	return addHuddle(t, testserver.New(t, testserver.Options{}))
}

// addHuddle starts a huddle as a new user.
func addHuddle(t *testing.T, server *testserver.Server) huddleFixture {
	client := server.SignIn(t, uuid.NewString()+"@example.com")
	client.BuyCredits()
	id := client.StartHuddle("Is the price right?").ID
	return huddleFixture{t: t, server: server, client: client, id: id, path: "/huddles/" + id.String() + "/attachments"}
}

func (h huddleFixture) uploadFile(fileName string, content []byte) testserver.Response {
	return h.uploadWithID(uuid.New(), fileName, content)
}

func (h huddleFixture) uploadWithID(id uuid.UUID, fileName string, content []byte) testserver.Response {
	return h.client.Upload(h.path, map[string]string{"id": id.String()}, fileName, content)
}

// attachFile uploads a file that must be accepted.
func (h huddleFixture) attachFile(fileName string, content []byte) api.Attachment {
	return testserver.Decode[api.Attachment](h.t, h.uploadFile(fileName, content))
}

func (h huddleFixture) getPath(stored api.Attachment) string {
	return h.path + "/" + stored.ID.String()
}

func (h huddleFixture) listAttachments() []api.Attachment {
	return testserver.Decode[api.AttachmentList](h.t, h.client.Get(h.path)).Attachments
}

func (h huddleFixture) listSharedIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, turn := range testserver.Decode[api.TurnPage](h.t, h.client.Get("/huddles/"+h.id.String()+"/turns")).Turns {
		if turn.AttachmentID != nil {
			ids = append(ids, *turn.AttachmentID)
		}
	}
	return ids
}

func (h huddleFixture) countFiles() int {
	fileCount := 0
	err := filepath.WalkDir(string(h.server.Storage), func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	})
	require.NoError(h.t, err)
	return fileCount
}

func (h huddleFixture) selectMaterial(query attachment.MaterialQuery) attachment.Material {
	service := attachment.NewService(h.server.Pool, h.server.Storage, h.server.Clock, slog.New(slog.DiscardHandler))
	query.HuddleID = h.id
	material, err := service.SelectMaterial(h.t.Context(), query)
	require.NoError(h.t, err)
	return material
}
