package attachment_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/attachment"
	"quintet/server/test/testfile"
	"quintet/server/test/testserver"
)

func TestGetAttachmentSeparatesPagesWithFormFeeds(t *testing.T) {
	huddle := newHuddle(t)
	deck := huddle.attachFile("deck.pdf", testfile.NewPDF("One", "", "Three"))

	found := testserver.Decode[api.Attachment](t, huddle.client.Get(huddle.getPath(deck)))

	require.Equal(t, "One\f\fThree", *found.ExtractedText)
	require.Equal(t, 3, *found.PageCount)
}

func TestScannedPDFIsStoredWithoutText(t *testing.T) {
	require.False(t, newHuddle(t).attachFile("scan.pdf", testfile.NewPDF("")).HasText)
}

func TestContentIsServedAsADownload(t *testing.T) {
	huddle := newHuddle(t)
	stored := huddle.attachFile("Café plan.txt", notes)

	response := huddle.client.Get(huddle.getPath(stored) + "/content")

	require.Equal(t, notes, response.Body)
	require.Equal(t, "attachment; filename*=utf-8''Caf%C3%A9%20plan.txt", response.Header.Get("Content-Disposition"))
}

func TestAnotherUserFindsNothing(t *testing.T) {
	huddle := newHuddle(t)
	sketch := huddle.attachFile("sketch.png", testfile.NewPNG(4, 4))
	other := addHuddle(t, huddle.server)

	for _, path := range []string{huddle.getPath(sketch), other.getPath(sketch)} {
		for _, response := range []testserver.Response{
			other.client.Get(path),
			other.client.Get(path + "/content"),
			other.client.Get(path + "/preview"),
			other.client.Patch(path, api.AttachmentUpdate{Kind: "diagram"}),
			other.client.Delete(path),
		} {
			require.Equal(t, api.ErrorCodeNotFound, response.GetCode())
		}
	}
}

func TestPreviewRendersAPageAtTheRequestedSize(t *testing.T) {
	huddle := newHuddle(t)
	deck := huddle.attachFile("deck.pdf", testfile.NewPDF("One", "Two"))

	config, err := jpeg.DecodeConfig(bytes.NewReader(huddle.client.Get(huddle.getPath(deck) + "/preview?page=2").Body))

	require.NoError(t, err)
	require.EqualValues(t, attachment.Thumbnail, config.Height)
}

func TestPreviewOfAMissingPageIsNotFound(t *testing.T) {
	huddle := newHuddle(t)

	for _, content := range [][]byte{testfile.NewPDF("One"), testfile.NewPNG(4, 4), notes} {
		path := huddle.getPath(huddle.attachFile("file", content))
		require.Equal(t, api.ErrorCodeNotFound, huddle.client.Get(path+"/preview?page=2").GetCode())
	}
}

func TestImageCanBeMarkedAsADiagram(t *testing.T) {
	huddle := newHuddle(t)
	sketch := huddle.attachFile("sketch.png", testfile.NewPNG(4, 4))

	huddle.client.Patch(huddle.getPath(sketch), api.AttachmentUpdate{Kind: "diagram"})

	require.Equal(t, api.AttachmentKindDiagram, huddle.listAttachments()[0].Kind)
}

func TestDocumentCannotBeMarkedAsADiagram(t *testing.T) {
	huddle := newHuddle(t)

	response := huddle.client.Patch(huddle.getPath(huddle.attachFile("notes.txt", notes)), api.AttachmentUpdate{Kind: "diagram"})

	require.Equal(t, api.ErrorCodeInvalidRequest, response.GetCode())
}

func TestDeleteRemovesTheTurnAndEveryFile(t *testing.T) {
	huddle := newHuddle(t)
	sketch := huddle.attachFile("sketch.png", testfile.NewPNG(4, 4))

	require.Equal(t, http.StatusNoContent, huddle.client.Delete(huddle.getPath(sketch)).Status)

	require.Empty(t, huddle.listAttachments())
	require.Empty(t, huddle.listSharedIDs())
	require.Zero(t, huddle.countFiles())
}
