// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"strconv"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes         = 32
	minSecretDistinctRunes = 8
	// Requests, live huddles, metering and jobs share the pool.
	minDatabaseConnectionCount = 4
)

// Environment maps variable names to values.
type Environment = map[string]string

// GetEnvironment returns the variables of this process.
func GetEnvironment() Environment { return env.ToMap(os.Environ()) }

// Database holds the settings of every command that uses PostgreSQL.
type Database struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server holds the settings of a serving instance, apart from those of its external services.
type Server struct {
	Database       Database
	Host           string     `env:"HOST" envDefault:"127.0.0.1"`
	Port           uint16     `env:"PORT" envDefault:"8080"`
	MetricsHost    string     `env:"METRICS_HOST" envDefault:"127.0.0.1"`
	MetricsPort    *uint16    `env:"METRICS_PORT"`
	JWTSecret      string     `env:"JWT_SECRET,notEmpty"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	StorageDir     string     `env:"STORAGE_DIR,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	VoiceCacheMB   uint32     `env:"VOICE_CACHE_MB" envDefault:"1024"`
	WebDir         string     `env:"WEB_DIR"`
}

// Mail holds the settings of the SMTP server.
type Mail struct {
	SMTPURL string `env:"SMTP_URL,notEmpty"`
	From    string `env:"MAIL_FROM,notEmpty"`
}

// LoadDatabase returns an error that names every invalid variable.
func LoadDatabase(environment Environment) (Database, error) { return parse[Database](environment) }

// LoadMail returns an error that names every invalid variable.
func LoadMail(environment Environment) (Mail, error) { return parse[Mail](environment) }

// LoadServer returns an error that names every invalid variable.
func LoadServer(environment Environment) (Server, error) {
	server, err := parse[Server](environment)
	if server.JWTSecret != "" && isWeakSecret(server.JWTSecret) {
		err = errors.Join(err, fmt.Errorf("JWT_SECRET must be random and at least %d bytes long: use `openssl rand -hex 32`", minSecretBytes))
	}
	if server.Database.MaxConnectionCount < minDatabaseConnectionCount {
		err = errors.Join(err, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d", minDatabaseConnectionCount))
	}
	if _, statErr := os.Stat(filepath.Join(server.WebDir, "index.html")); server.WebDir != "" && statErr != nil {
		err = errors.Join(err, fmt.Errorf("WEB_DIR must hold the built web client: %w", statErr))
	}
	return server, err
}

// JoinAddress returns the address of a listener.
func JoinAddress(host string, port uint16) string {
	return net.JoinHostPort(host, strconv.Itoa(int(port)))
}

func isWeakSecret(secret string) bool {
	distinctRunes := map[rune]bool{}
	for _, character := range secret {
		distinctRunes[character] = true
	}
	return len(secret) < minSecretBytes || len(distinctRunes) < minSecretDistinctRunes
}
