package attachment_test

import (
	"bytes"
	"image"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/internal/attachment"
	"quintet/server/test/testfile"
	"quintet/server/test/testserver"
)

var notes = []byte("We have 400 free users.")

func TestUploadDetectsTheTypeFromContent(t *testing.T) {
	huddle := newHuddle(t)

	for name, test := range map[string]struct {
		content  []byte
		expected string
	}{
		"PDF":                       {testfile.NewPDF("Text"), attachment.PDF},
		"DOCX":                      {testfile.NewDOCX(testfile.NewParagraph("Text"), nil), attachment.DOCX},
		"PNG":                       {testfile.NewPNG(4, 4), "image/png"},
		"text with commas":          {[]byte("plan,price\npro,90\nteam,200\n"), attachment.TXT},
		"text with a NUL":           {[]byte("Our plan\x00 is simple."), attachment.TXT},
		"text that starts like EXE": {[]byte("MZ Holdings will invest."), attachment.TXT},
	} {
		require.Equal(t, test.expected, huddle.attachFile("misleading.jpg", test.content).MimeType, name)
	}
}

func TestRefusedUploadNamesTheCauseAndLeavesNoFile(t *testing.T) {
	huddle := newHuddle(t)

	for name, test := range map[string]struct {
		content  []byte
		expected api.ErrorCode
	}{
		"slides":          {testfile.NewPPTX(), api.ErrorCodeUnsupportedFileType},
		"an archive":      {testfile.NewZIP(map[string]string{"notes.txt": "Text"}), api.ErrorCodeUnsupportedFileType},
		"a legacy DOC":    {testfile.NewOLEContainer("WordDocument"), api.ErrorCodeUnsupportedFileType},
		"SVG":             {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), api.ErrorCodeUnsupportedFileType},
		"binary data":     {bytes.Repeat([]byte{1, 2, 3, 0xFF}, 50), api.ErrorCodeUnsupportedFileType},
		"encrypted DOCX":  {testfile.NewOLEContainer("EncryptedPackage"), api.ErrorCodePasswordRequired},
		"a truncated PNG": {testfile.NewPNG(50, 50)[:45], api.ErrorCodeDamagedFile},
		"no bytes":        {nil, api.ErrorCodeEmptyFile},
		"blank text":      {[]byte(" \r\n"), api.ErrorCodeEmptyFile},
		"a blank DOCX":    {testfile.NewDOCX("<w:p/>", nil), api.ErrorCodeEmptyFile},
		"Windows-1252":    {[]byte("Caf\xe9 plan"), api.ErrorCodeUnsupportedEncoding},
		"a large image":   {append(testfile.NewPNG(1, 1), make([]byte, attachment.MaxImageBytes)...), api.ErrorCodeFileTooLarge},
		"a large text":    {bytes.Repeat([]byte("a"), attachment.MaxDocumentBytes+1), api.ErrorCodeFileTooLarge},
	} {
		require.Equal(t, test.expected, huddle.uploadFile("file.txt", test.content).GetCode(), name)
	}
	require.Zero(t, huddle.countFiles())
}

func TestConcurrentUploadsStopAtTheLimit(t *testing.T) {
	huddle := newHuddle(t)
	codes := make([]api.ErrorCode, attachment.MaxCountPerHuddle+6)

	var uploads sync.WaitGroup
	for index := range codes {
		uploads.Go(func() { codes[index] = huddle.uploadFile("notes.txt", notes).GetCode() })
	}
	uploads.Wait()

	refusals := slices.DeleteFunc(codes, func(code api.ErrorCode) bool { return code == "" })
	require.Equal(t, slices.Repeat([]api.ErrorCode{api.ErrorCodeAttachmentLimit}, 6), refusals)
	require.Len(t, huddle.listAttachments(), attachment.MaxCountPerHuddle)
	require.Equal(t, attachment.MaxCountPerHuddle, huddle.countFiles())
}

func TestConcurrentRetriesStoreOneFileAndOneTurn(t *testing.T) {
	huddle := newHuddle(t)
	id := uuid.New()
	statuses := make([]int, 4)

	var uploads sync.WaitGroup
	for index := range statuses {
		uploads.Go(func() { statuses[index] = huddle.uploadWithID(id, "notes.txt", notes).Status })
	}
	uploads.Wait()

	require.Equal(t, slices.Repeat([]int{http.StatusOK}, 4), statuses)
	require.Equal(t, []uuid.UUID{id}, huddle.listSharedIDs())
	require.Equal(t, 1, huddle.countFiles())
}

func TestUploadRefusesTheIDOfAnotherHuddlesAttachment(t *testing.T) {
	huddle := newHuddle(t)
	taken := addHuddle(t, huddle.server).attachFile("notes.txt", notes)

	require.Equal(t, api.ErrorCodeIDConflict, huddle.uploadWithID(taken.ID, "notes.txt", notes).GetCode())
}

func TestUploadRefusesTheIDOfATurn(t *testing.T) {
	huddle := newHuddle(t)
	turns := testserver.Decode[api.TurnPage](t, huddle.client.Get("/huddles/"+huddle.id.String()+"/turns")).Turns

	require.Equal(t, api.ErrorCodeIDConflict, huddle.uploadWithID(turns[0].ID, "notes.txt", notes).GetCode())
	require.Empty(t, huddle.listAttachments())
}

func TestUploadAcceptsTheFileBeforeItsFields(t *testing.T) {
	huddle := newHuddle(t)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "sketch.png")
	require.NoError(t, err)
	_, err = file.Write(testfile.NewPNG(4, 4))
	require.NoError(t, err)
	require.NoError(t, form.WriteField("kind", "whiteboard"))
	require.NoError(t, form.WriteField("id", uuid.NewString()))
	require.NoError(t, form.Close())

	response := huddle.client.Send(http.MethodPost, huddle.path, form.FormDataContentType(), body.Bytes())

	require.Equal(t, api.AttachmentKindWhiteboard, testserver.Decode[api.Attachment](t, response).Kind)
}

func TestMalformedFormIsAnInvalidRequest(t *testing.T) {
	huddle := newHuddle(t)
	contentType, body := testserver.EncodeForm(t, map[string]string{"id": uuid.NewString()}, "notes.txt", notes)

	for name, response := range map[string]testserver.Response{
		"no id":            huddle.client.Upload(huddle.path, nil, "notes.txt", notes),
		"a malformed id":   huddle.client.Upload(huddle.path, map[string]string{"id": "7"}, "notes.txt", notes),
		"an unknown kind":  huddle.client.Upload(huddle.path, map[string]string{"id": uuid.NewString(), "kind": "video"}, "notes.txt", notes),
		"a truncated body": huddle.client.Send(http.MethodPost, huddle.path, contentType, body[:len(body)-75]),
	} {
		require.Equal(t, api.ErrorCodeInvalidRequest, response.GetCode(), name)
	}
	require.Zero(t, huddle.countFiles())
}

func TestFileNameBecomesOneLineWithoutAPath(t *testing.T) {
	huddle := newHuddle(t)

	for sent, expected := range map[string]string{
		"../../notes.txt":                 "notes.txt",
		`C:\Users\me\notes.txt`:           "notes.txt",
		"My%20Deck%20%C3%A9.txt":          "My Deck é.txt",
		"50% off.txt":                     "50% off.txt",
		"a%00%0D%0Ab\u202Ec%FF.txt":       "a b c\uFFFD.txt",
		"":                                "Attachment",
		strings.Repeat("é", 300) + ".txt": strings.Repeat("é", 59) + "…" + strings.Repeat("é", 56) + ".txt",
	} {
		require.Equal(t, expected, huddle.attachFile(sent, notes).FileName)
	}
}

func TestStoredPhotoIsUpright(t *testing.T) {
	huddle := newHuddle(t)
	photo := huddle.attachFile("photo.jpg", testfile.NewRotatedPhoto(40, 20))

	bitmap, _, err := image.Decode(bytes.NewReader(huddle.client.Get(huddle.getPath(photo) + "/content").Body))

	require.NoError(t, err)
	require.Equal(t, image.Pt(20, 40), bitmap.Bounds().Size())
	topRightRed, _, _, _ := bitmap.At(18, 2).RGBA()
	require.Greater(t, topRightRed, uint32(0xF000))
}

func TestStoredPhotoHasNoLocation(t *testing.T) {
	huddle := newHuddle(t)
	photo := huddle.attachFile("photo.jpg", testfile.NewRotatedPhoto(40, 20))

	response := huddle.client.Get(huddle.getPath(photo) + "/content")

	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	require.NotContains(t, string(response.Body), testfile.PhotoLocation)
}
