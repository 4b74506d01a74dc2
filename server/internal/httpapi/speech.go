package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"strconv"

	"github.com/google/uuid"

	"quintet/server/api"
	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
	"quintet/server/internal/speech"
)

const maxChunkIndex = 9999

func (h *Handlers) TranscribeChunk(ctx context.Context, request api.TranscribeChunkRequestObject) (api.TranscribeChunkResponseObject, error) {
	chunkID, audio, err := readChunkForm(request.HuddleID, request.Body)
	if err != nil {
		return nil, err
	}
	text, err := h.Transcription.TranscribeChunk(ctx, getSession(ctx).UserID, chunkID, audio)
	if errors.Is(err, speech.ErrQueued) {
		return api.TranscribeChunk202Response{}, nil
	}
	return api.TranscribeChunk200JSONResponse{Text: text}, err
}

func (h *Handlers) GetSegmentAudio(ctx context.Context, request api.GetSegmentAudioRequestObject) (api.GetSegmentAudioResponseObject, error) {
	segmentID := speech.SegmentID{HuddleID: request.HuddleID, TurnID: request.TurnID, Index: getOrZero(request.Params.Segment)}
	audio, err := h.Voices.GetSegmentAudio(ctx, getSession(ctx).UserID, segmentID)
	return api.GetSegmentAudio200AudioResponse{SpeechAudioResponse: formatAudio(audio)}, err
}

func (h *Handlers) GetVoiceSample(ctx context.Context, request api.GetVoiceSampleRequestObject) (api.GetVoiceSampleResponseObject, error) {
	advisor, ok := panel.GetAdvisor(huddle.Speaker(request.AdvisorID))
	if !ok {
		return nil, apperror.New(apperror.NotFound, "advisor %s does not exist", request.AdvisorID)
	}
	text := fmt.Sprintf("Hello, I'm %s. This is how I sound in a huddle.", advisor.Name)
	audio, err := h.Voices.GetSample(ctx, advisor.ID, text)
	return api.GetVoiceSample200AudioResponse{SpeechAudioResponse: formatAudio(audio)}, err
}

func formatAudio(audio speech.Audio) api.SpeechAudioResponse {
	return api.SpeechAudioResponse{
		Body: bytes.NewReader(audio.Data), ContentType: audio.MIMEType, ContentLength: int64(len(audio.Data)),
	}
}

func readChunkForm(huddleID uuid.UUID, form *multipart.Reader) (speech.ChunkID, []byte, error) {
	fields, err := readFormFields(form)
	if err != nil {
		return speech.ChunkID{}, nil, apperror.Wrap(err, apperror.InvalidRequest, "multipart body is malformed")
	}
	utteranceID, err := uuid.ParseBytes(fields["utteranceId"])
	if err != nil {
		return speech.ChunkID{}, nil, apperror.New(apperror.InvalidRequest, "utteranceId must be a UUID")
	}
	index, err := strconv.Atoi(string(fields["chunkIndex"]))
	if err != nil || index < 0 || index > maxChunkIndex {
		return speech.ChunkID{}, nil, apperror.New(apperror.InvalidRequest, "chunkIndex must be an integer from 0 to %d", maxChunkIndex)
	}
	audio, ok := fields["file"]
	if !ok {
		return speech.ChunkID{}, nil, apperror.New(apperror.InvalidRequest, "file is missing")
	}
	return speech.ChunkID{HuddleID: huddleID, UtteranceID: utteranceID, Index: index}, audio, nil
}

// readFormFields reads every part into memory. The route's body limit bounds their size.
func readFormFields(form *multipart.Reader) (map[string][]byte, error) {
	fields := map[string][]byte{}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return fields, nil
		}
		if err != nil {
			return nil, err
		}
		if fields[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, err
		}
	}
}
