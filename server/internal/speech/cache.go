package speech

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"time"

	"quintet/server/internal/clock"
	"quintet/server/internal/storage"
)

const (
	// VoiceCacheLifetime removes a segment's audio even while the cache has room.
	VoiceCacheLifetime = 24 * time.Hour
	cacheDirectoryName = "voice"
)

// VoiceCache keeps synthesized segments in their huddles' directories, which all instances share.
type VoiceCache struct {
	Clock clock.Clock
	// MaxBytes is the total size that Prune leaves.
	MaxBytes int64
	Storage  storage.Directory
}

// VoiceCacheJob runs Prune.
type VoiceCacheJob struct{}

// Kind implements queue.Job.
func (VoiceCacheJob) Kind() string { return "prune_voice_cache" }

func (c VoiceCache) getSegmentPath(id SegmentID) string {
	return c.Storage.GetHuddlePath(id.HuddleID, cacheDirectoryName, fmt.Sprintf("%s-%d", id.TurnID, id.Index))
}

func (c VoiceCache) readSegment(id SegmentID) (Audio, error) {
	data, err := os.ReadFile(c.getSegmentPath(id))
	if err != nil {
		return Audio{}, err
	}
	return DetectAudio(data)
}

func (c VoiceCache) writeSegment(id SegmentID, audio Audio) error {
	path := c.getSegmentPath(id)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return storage.WriteAtomically(path, audio.Data)
}

type cacheFile struct {
	fs.FileInfo
	path string
}

// Prune removes expired files, and then the oldest ones until the rest fit in MaxBytes.
func (c VoiceCache) Prune(_ context.Context, _ VoiceCacheJob) error {
	files, err := c.listFilesNewestFirst()
	if err != nil {
		return fmt.Errorf("list voice cache: %w", err)
	}
	expiryTime := c.Clock.Now().Add(-VoiceCacheLifetime)
	var totalBytes int64
	for _, file := range files {
		totalBytes += file.Size()
		if totalBytes > c.MaxBytes || file.ModTime().Before(expiryTime) {
			err = errors.Join(err, removeCacheFile(file.path))
		}
	}
	return err
}

func (c VoiceCache) listFilesNewestFirst() ([]cacheFile, error) {
	root := c.Storage.GetHuddlesPath()
	names, err := fs.Glob(os.DirFS(root), "*/"+cacheDirectoryName+"/*")
	if err != nil {
		return nil, err
	}
	var files []cacheFile
	for _, name := range names {
		path := filepath.Join(root, name)
		// A file may have been renamed or removed since the listing.
		if info, err := os.Stat(path); err == nil {
			files = append(files, cacheFile{FileInfo: info, path: path})
		}
	}
	slices.SortFunc(files, func(a, b cacheFile) int { return b.ModTime().Compare(a.ModTime()) })
	return files, nil
}

// removeCacheFile also removes the cache and huddle directories, which succeeds only if they are empty.
func removeCacheFile(path string) error {
	if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	if cacheDirectory := filepath.Dir(path); os.Remove(cacheDirectory) == nil {
		_ = os.Remove(filepath.Dir(cacheDirectory))
	}
	return nil
}
