// Package storage defines the layout of STORAGE_DIR.
package storage

import (
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Directory is the path of STORAGE_DIR.
type Directory string

// Open creates the directory at path if it is missing.
func Open(path string) (Directory, error) {
	directory := Directory(path)
	if err := os.MkdirAll(directory.GetHuddlesPath(), 0o700); err != nil {
		return "", fmt.Errorf("create STORAGE_DIR: %w", err)
	}
	return directory, nil
}

// GetHuddlePath returns a path in the directory that holds every file of a huddle.
// No element may come from user input.
func (d Directory) GetHuddlePath(huddleID uuid.UUID, elements ...string) string {
	return filepath.Join(d.GetHuddlesPath(), huddleID.String(), filepath.Join(elements...))
}

// GetHuddlesPath returns the parent of the huddles' directories.
func (d Directory) GetHuddlesPath() string {
	return filepath.Join(string(d), "huddles")
}

// WriteAtomically renames a temporary file to path, so that no other request or instance reads a partial one.
func WriteAtomically(path string, data []byte) error {
	temporaryPath := path + "." + uuid.NewString()
	defer os.Remove(temporaryPath)
	if err := os.WriteFile(temporaryPath, data, 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryPath, path)
}
