// Package metrics holds the Prometheus metrics.
package metrics

import (
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Stage is one step between the user's speech and an advisor's audio.
type Stage string

// The latency stages.
const (
	// Transcription is one call to the Transcriber.
	Transcription Stage = "transcription"
	// RoundStart lasts from a round's creation until its loop starts on it.
	RoundStart Stage = "round_start"
	// FirstToken lasts from the model request until its first text.
	FirstToken Stage = "first_token"
	// FirstSegment lasts from the start of an advisor turn until its first segment is emitted.
	FirstSegment Stage = "first_segment"
	// Synthesis is one call to the VoiceSynth.
	Synthesis Stage = "synthesis"
)

var stageDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name:    "quintet_stage_duration_seconds",
	Help:    "Duration of each stage between the user's speech and an advisor's audio.",
	Buckets: prometheus.ExponentialBucketsRange(0.005, 30, 20),
}, []string{"stage"})

// ObserveStage records the duration of one stage.
func ObserveStage(stage Stage, duration time.Duration) {
	stageDuration.WithLabelValues(string(stage)).Observe(duration.Seconds())
}

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name:    "quintet_http_request_duration_seconds",
	Help:    "Duration of HTTP requests by method and route pattern, and by status.",
	Buckets: prometheus.ExponentialBucketsRange(0.001, 30, 16),
}, []string{"route", "status"})

// ObserveRequest records one HTTP request. route must be a pattern, never a client's path.
func ObserveRequest(route string, status int, duration time.Duration) {
	requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}
