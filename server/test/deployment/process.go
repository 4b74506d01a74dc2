// Package deployment runs the production binary as a process, for fault tests and benchmarks.
package deployment

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path"
	"path/filepath"
	"strings"
	"sync"
	"syscall"
)

const jwtSecret = "quintet-deployment-test-0123456789abcdef"

// Build compiles a command of this module into directory and returns the binary's path.
func Build(ctx context.Context, directory, packagePath string) (string, error) {
	binaryPath := filepath.Join(directory, path.Base(packagePath))
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "quintet/server/"+packagePath).CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build %s: %w\n%s", packagePath, err, output)
	}
	return binaryPath, nil
}

// Settings are the addresses that an instance uses. Each service URL is an OpenAI-compatible base URL.
type Settings struct {
	DatabaseURL      string
	StorageDirectory string
	PanelModelURL    string
	TranscriberURL   string
	VoiceSynthURL    string
	// Variables are further NAME=value settings.
	Variables []string
}

// Instance is a running `quintet serve`.
type Instance struct {
	URL     string
	command *exec.Cmd
	// exited is closed after exitErr is set.
	exited  chan struct{}
	exitErr error

	logMutex sync.Mutex
	log      strings.Builder
}

// Start runs commandLine, which ends in `quintet serve`, and waits until the server listens.
// Cancelling ctx kills it.
func Start(ctx context.Context, settings Settings, commandLine ...string) (*Instance, error) {
	command := exec.CommandContext(ctx, commandLine[0], commandLine[1:]...)
	command.Env = append(listDatabaseVariables(),
		"DATABASE_URL="+settings.DatabaseURL,
		"STORAGE_DIR="+settings.StorageDirectory,
		"PANEL_MODEL_URL="+settings.PanelModelURL, "PANEL_MODEL_ID=simulated", "PANEL_MODEL_VISION=false",
		"TRANSCRIBER_URL="+settings.TranscriberURL, "TRANSCRIBER_ID=simulated",
		"VOICE_SYNTH_URL="+settings.VoiceSynthURL, "VOICE_SYNTH_ID=simulated",
		// CreateUser signs in without mail, so this address is never dialled.
		"SMTP_URL=smtp://mail.invalid:25", "MAIL_FROM=quintet@example.com",
		"JWT_SECRET="+jwtSecret, "HOST=127.0.0.1", "PORT=0")
	command.Env = append(command.Env, settings.Variables...)
	stderr, err := command.StderrPipe()
	if err != nil {
		return nil, fmt.Errorf("open the server's stderr: %w", err)
	}
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start the server: %w", err)
	}
	instance := &Instance{command: command, exited: make(chan struct{})}
	addresses := make(chan string, 1)
	go func() {
		defer close(instance.exited)
		instance.readLog(stderr, addresses)
		instance.exitErr = command.Wait()
	}()
	select {
	case address := <-addresses:
		instance.URL = "http://" + address
		return instance, nil
	case <-instance.exited:
		return nil, fmt.Errorf("the server exited at start-up: %w\n%s", instance.exitErr, instance.GetLog())
	}
}

// listDatabaseVariables returns the part of this process's environment that the server needs to
// reach PostgreSQL in the same way. It inherits nothing else, such as a developer's API keys.
func listDatabaseVariables() (variables []string) {
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") || strings.HasPrefix(variable, "HOME=") || strings.HasPrefix(variable, "USER=") {
			variables = append(variables, variable)
		}
	}
	return variables
}

func (i *Instance) readLog(stderr io.Reader, addresses chan<- string) {
	lines := bufio.NewScanner(stderr)
	for lines.Scan() {
		var record struct{ Msg, Address, Level string }
		_ = json.Unmarshal(lines.Bytes(), &record)
		if record.Msg == "serving" {
			addresses <- record.Address
		}
		if record.Level != "INFO" {
			i.logMutex.Lock()
			i.log.WriteString(lines.Text() + "\n")
			i.logMutex.Unlock()
		}
	}
}

// GetLog returns the warnings and errors that the server has written.
func (i *Instance) GetLog() string {
	i.logMutex.Lock()
	defer i.logMutex.Unlock()
	return i.log.String()
}

// GetProcessID returns the operating system's id of the process.
func (i *Instance) GetProcessID() int { return i.command.Process.Pid }

// Kill ends the process as a crash would, and waits for that.
func (i *Instance) Kill() {
	// Kill fails only if the process has ended already.
	_ = i.command.Process.Kill()
	<-i.exited
}

// Terminate sends SIGTERM.
func (i *Instance) Terminate() error { return i.command.Process.Signal(syscall.SIGTERM) }

// Wait returns nil once the process has exited with status 0.
func (i *Instance) Wait() error {
	<-i.exited
	return i.exitErr
}
