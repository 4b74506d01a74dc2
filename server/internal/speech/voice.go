package speech

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/sethvargo/go-limiter"

	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/metrics"
)

const (
	// MaxSynthesesPerMinute applies per user on each instance. A minute of speech has about 20 segments.
	MaxSynthesesPerMinute = 300
	synthesisTimeout      = 20 * time.Second
)

// SegmentID names one segment of an advisor's turn.
type SegmentID struct {
	HuddleID uuid.UUID
	TurnID   uuid.UUID
	Index    int
}

// VoiceService synthesizes the advisors' speech on request.
type VoiceService struct {
	Cache  VoiceCache
	Logger *slog.Logger
	Pool   *pgxpool.Pool
	// Syntheses counts calls to Synth by user id.
	Syntheses limiter.Store
	// Synth is nil on a text-only server.
	Synth VoiceSynth

	// samples holds one Audio per advisor id.
	samples sync.Map
}

// IsAvailable reports whether the server has a VoiceSynth.
func (s *VoiceService) IsAvailable() bool { return s.Synth != nil }

// GetSegmentAudio returns one segment of the user's huddle as speech.
func (s *VoiceService) GetSegmentAudio(ctx context.Context, userID uuid.UUID, id SegmentID) (Audio, error) {
	turn, err := huddle.GetTurn(ctx, s.Pool, userID, id.HuddleID, id.TurnID)
	if err != nil {
		return Audio{}, err
	}
	if id.Index >= len(turn.Segments) {
		return Audio{}, apperror.New(apperror.NotFound, "turn %s has no segment %d", id.TurnID, id.Index)
	}
	if audio, err := s.Cache.readSegment(id); err == nil {
		return audio, nil
	}
	_, _, _, isAllowed, err := s.Syntheses.Take(ctx, userID.String())
	if err != nil {
		return Audio{}, err
	}
	if !isAllowed {
		return Audio{}, apperror.New(apperror.RateLimited, "syntheses are limited to %d a minute", MaxSynthesesPerMinute)
	}
	audio, err := s.synthesizeText(ctx, turn.Speaker, turn.Segments[id.Index])
	if err != nil {
		return Audio{}, err
	}
	s.cacheSegment(ctx, userID, id, audio)
	return audio, nil
}

// GetSample returns an advisor's sample, whose text must not vary.
func (s *VoiceService) GetSample(ctx context.Context, advisorID huddle.Speaker, text string) (Audio, error) {
	if sample, ok := s.samples.Load(advisorID); ok {
		return sample.(Audio), nil
	}
	audio, err := s.synthesizeText(ctx, advisorID, text)
	if err == nil {
		s.samples.Store(advisorID, audio)
	}
	return audio, err
}

func (s *VoiceService) synthesizeText(ctx context.Context, advisorID huddle.Speaker, text string) (Audio, error) {
	if !s.IsAvailable() {
		return Audio{}, apperror.New(apperror.SpeechUnavailable, "server has no voice synthesizer")
	}
	ctx, cancel := context.WithTimeout(ctx, synthesisTimeout)
	defer cancel()
	startedAt := time.Now()
	data, err := s.Synth.Synthesize(ctx, advisorID, text)
	if err != nil {
		return Audio{}, apperror.Wrap(err, apperror.SpeechUnavailable, "voice synthesis failed")
	}
	metrics.ObserveStage(metrics.Synthesis, time.Since(startedAt))
	audio, err := DetectAudio(data)
	if err != nil {
		return Audio{}, apperror.Wrap(err, apperror.SpeechUnavailable, "voice synthesis returned no audio")
	}
	return audio, nil
}

// cacheSegment only logs a failure, so that a full disk does not silence the voice.
func (s *VoiceService) cacheSegment(ctx context.Context, userID uuid.UUID, id SegmentID, audio Audio) {
	err := s.Cache.writeSegment(id, audio)
	// If the huddle was removed during synthesis, the write has recreated its directory.
	_, lookupErr := huddle.Get(context.WithoutCancel(ctx), s.Pool, userID, id.HuddleID)
	if apperror.GetCode(lookupErr) == apperror.NotFound {
		err = removeCacheFile(s.Cache.getSegmentPath(id))
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "voice cache write failed", "huddleId", id.HuddleID, "error", err)
	}
}
