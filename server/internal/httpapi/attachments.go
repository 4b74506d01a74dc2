package httpapi

import (
	"bytes"
	"context"
	"errors"
	"mime"

	"quintet/server/api"
	"quintet/server/internal/apperror"
	"quintet/server/internal/attachment"
)

func (h *Handlers) ListAttachments(ctx context.Context, request api.ListAttachmentsRequestObject) (api.ListAttachmentsResponseObject, error) {
	attachments, err := h.Attachments.List(ctx, getSession(ctx).UserID, request.HuddleID)
	response := api.ListAttachments200JSONResponse{Attachments: make([]api.Attachment, len(attachments))}
	for index, listed := range attachments {
		response.Attachments[index] = api.Attachment(formatAttachment(listed))
	}
	return response, err
}

func (h *Handlers) CreateAttachment(ctx context.Context, request api.CreateAttachmentRequestObject) (api.CreateAttachmentResponseObject, error) {
	var form attachmentForm
	defer form.close()
	if err := h.readAttachmentForm(ctx, request, &form); err != nil {
		return nil, err
	}
	created, err := h.Attachments.Create(ctx, form.upload, form.id, attachment.Kind(form.kind))
	if err != nil {
		return nil, err
	}

	// A stored attachment gets its turn even if the client has disconnected.
	err = h.Live.ShareAttachment(context.WithoutCancel(ctx), getSession(ctx).UserID, created.HuddleID, created.ID)
	if apperror.GetCode(err) == apperror.IDConflict {
		// The id names another turn, so no retry can succeed.
		err = errors.Join(err, h.Attachments.Delete(ctx, created))
	}
	return api.CreateAttachment200JSONResponse{AttachmentResultJSONResponse: formatAttachment(created)}, err
}

func (h *Handlers) GetAttachment(ctx context.Context, request api.GetAttachmentRequestObject) (api.GetAttachmentResponseObject, error) {
	found, err := h.Attachments.Get(ctx, getSession(ctx).UserID, request.HuddleID, request.AttachmentID)
	if err != nil {
		return nil, err
	}
	result := formatAttachment(found)
	result.ExtractedText, err = h.Attachments.GetExtractedText(ctx, found)
	return api.GetAttachment200JSONResponse{AttachmentResultJSONResponse: result}, err
}

func (h *Handlers) UpdateAttachment(ctx context.Context, request api.UpdateAttachmentRequestObject) (api.UpdateAttachmentResponseObject, error) {
	found, err := h.Attachments.Get(ctx, getSession(ctx).UserID, request.HuddleID, request.AttachmentID)
	if err != nil {
		return nil, err
	}
	updated, err := h.Attachments.SetKind(ctx, found, attachment.Kind(request.Body.Kind))
	return api.UpdateAttachment200JSONResponse{AttachmentResultJSONResponse: formatAttachment(updated)}, err
}

func (h *Handlers) DeleteAttachment(ctx context.Context, request api.DeleteAttachmentRequestObject) (api.DeleteAttachmentResponseObject, error) {
	found, err := h.Attachments.Get(ctx, getSession(ctx).UserID, request.HuddleID, request.AttachmentID)
	if err != nil {
		return nil, err
	}
	return api.DeleteAttachment204Response{}, h.Attachments.Delete(ctx, found)
}

func (h *Handlers) GetAttachmentContent(ctx context.Context, request api.GetAttachmentContentRequestObject) (api.GetAttachmentContentResponseObject, error) {
	found, err := h.Attachments.Get(ctx, getSession(ctx).UserID, request.HuddleID, request.AttachmentID)
	if err != nil {
		return nil, err
	}
	// The response closes the file.
	file, err := h.Attachments.OpenContent(found)
	return api.GetAttachmentContent200AsteriskResponse{
		Body:          file,
		ContentType:   found.MIMEType,
		ContentLength: int64(found.SizeBytes),
		Headers: api.GetAttachmentContent200ResponseHeaders{
			ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": found.FileName}),
		},
	}, err
}

func (h *Handlers) GetAttachmentPreview(ctx context.Context, request api.GetAttachmentPreviewRequestObject) (api.GetAttachmentPreviewResponseObject, error) {
	found, err := h.Attachments.Get(ctx, getSession(ctx).UserID, request.HuddleID, request.AttachmentID)
	if err != nil {
		return nil, err
	}
	pageNumber, size := 1, attachment.Thumbnail
	if request.Params.Page != nil {
		pageNumber = *request.Params.Page
	}
	if request.Params.Size != nil && *request.Params.Size == api.PreviewSizeLarge {
		size = attachment.Large
	}
	preview, err := h.Attachments.GetPreview(ctx, found, pageNumber, size)
	return api.GetAttachmentPreview200ImageJpegResponse{Body: bytes.NewReader(preview), ContentLength: int64(len(preview))}, err
}

func formatAttachment(stored attachment.Attachment) api.AttachmentResultJSONResponse {
	result := api.AttachmentResultJSONResponse{
		ID:        stored.ID,
		HuddleID:  stored.HuddleID,
		Kind:      api.AttachmentKind(stored.Kind),
		FileName:  stored.FileName,
		MimeType:  stored.MIMEType,
		SizeBytes: stored.SizeBytes,
		HasText:   stored.HasText,
		CreatedAt: stored.CreatedAt,
	}
	if stored.PageCount > 0 {
		result.PageCount = &stored.PageCount
	}
	return result
}
