package app

import (
	"time"

	"quintet/server/internal/jobs"
	"quintet/server/internal/speech"
)

const voiceCacheInterval = time.Minute

func wireTranscription(c *core, transcriber speech.Transcriber) *speech.TranscriptionService {
	service := &speech.TranscriptionService{Clock: c.clock, Jobs: c.jobs, Logger: c.logger, Pool: c.pool, Transcriber: transcriber}
	jobs.Register(c.jobs, jobs.Handler[speech.RetryJob]{
		Queue:       jobs.SpeechQueue,
		MaxAttempts: speech.MaxRetryCount,
		RetryDelay:  speech.RetryDelay,
		Run:         service.RetryChunk,
		OnFailure:   service.DiscardChunk,
	})
	jobs.Register(c.jobs, jobs.Handler[speech.ChunkExpiryJob]{MaxAttempts: 1, Run: service.DeleteExpiredChunks})
	c.jobs.Schedule(speech.ChunkExpiryJob{}, expiryInterval)
	return service
}

func wireVoices(c *core, synth speech.VoiceSynth, maxCacheBytes int64) (*speech.VoiceService, error) {
	cache := speech.VoiceCache{Clock: c.clock, MaxBytes: maxCacheBytes, Storage: c.storage}
	jobs.Register(c.jobs, jobs.Handler[speech.VoiceCacheJob]{MaxAttempts: 1, Run: cache.Prune})
	c.jobs.Schedule(speech.VoiceCacheJob{}, voiceCacheInterval)

	syntheses, err := newRateLimiter(c, speech.MaxSynthesesPerMinute)
	return &speech.VoiceService{Cache: cache, Logger: c.logger, Pool: c.pool, Syntheses: syntheses, Synth: synth}, err
}
