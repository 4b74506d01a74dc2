package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/url"

	"github.com/google/uuid"

	"quintet/server/api"
	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment"
)

// maxFieldBytes is above the length of any valid id or kind.
const maxFieldBytes = 64

// attachmentForm is the body of createAttachment.
type attachmentForm struct {
	id     uuid.UUID
	kind   api.AttachmentKind
	upload *attachment.Upload
}

func (f *attachmentForm) close() {
	if f.upload != nil {
		// A directory that remains is removed with its huddle.
		_ = f.upload.Close()
	}
}

// readAttachmentForm accepts the parts in any order, and streams the file to disk.
func (h *Handlers) readAttachmentForm(ctx context.Context, request api.CreateAttachmentRequestObject, form *attachmentForm) error {
	for {
		part, err := request.Body.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return newMalformedFormError(err)
		}
		switch {
		case part.FormName() != "file":
			err = form.readField(part)
		case form.upload != nil:
			err = apperror.New(apperror.InvalidRequest, "file occurs more than once")
		default:
			form.upload, err = h.Attachments.Receive(ctx, getSession(ctx).UserID, request.HuddleID, getFileName(part), partReader{part})
		}
		if err != nil {
			return err
		}
	}
	if form.id == uuid.Nil || form.upload == nil {
		return apperror.New(apperror.InvalidRequest, "id and file are required")
	}
	return nil
}

func (f *attachmentForm) readField(part *multipart.Part) error {
	value, err := io.ReadAll(io.LimitReader(partReader{part}, maxFieldBytes))
	if err != nil {
		return err
	}
	switch part.FormName() {
	case "id":
		if f.id, err = uuid.ParseBytes(value); err != nil {
			return apperror.New(apperror.InvalidRequest, "id must be a UUID")
		}
	case "kind":
		if f.kind = api.AttachmentKind(value); !f.kind.Valid() {
			return apperror.New(apperror.InvalidRequest, "kind must be image, document, diagram or whiteboard")
		}
	}
	return nil
}

// getFileName undoes the percent-encoding of React Native's FormData. A browser's "50% off.pdf" stays as it is.
func getFileName(part *multipart.Part) string {
	if decoded, err := url.PathUnescape(part.FileName()); err == nil {
		return decoded
	}
	return part.FileName()
}

// partReader tells a client's truncated body apart from a failure to write it to disk.
type partReader struct{ part *multipart.Part }

func (r partReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = newMalformedFormError(err)
	}
	return byteCount, err
}

func newMalformedFormError(cause error) error {
	return apperror.Wrap(cause, apperror.InvalidRequest, "multipart body is malformed")
}
