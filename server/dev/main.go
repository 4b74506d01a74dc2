// Command dev runs the server with a stand-in for every service that is not configured.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"quintet/server/dev/standin"
	"quintet/server/internal/app"
	"quintet/server/internal/clock"
	"quintet/server/internal/config"
)

var defaultVariables = config.Environment{
	"DATABASE_URL": "postgres:///quintet_dev",
	// A constant secret keeps the app signed in across restarts.
	"JWT_SECRET":  "quintet-development-secret-0123456789",
	"LOG_LEVEL":   "warn",
	"MAIL_FROM":   "Quintet <quintet@example.com>",
	"STORAGE_DIR": ".storage",
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	environment := config.GetEnvironment()
	for name, value := range defaultVariables {
		if environment[name] == "" {
			environment[name] = value
		}
	}
	printingMailer := standin.NewMailer(os.Stdout)
	settings, settingsErr := config.LoadServer(environment)
	selection, servicesErr := selectServices(environment, printingMailer)
	if err := errors.Join(settingsErr, servicesErr); err != nil {
		return err
	}
	pool, err := openDatabase(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer pool.Close()

	server, err := app.New(app.Options{
		Clock:    clock.System{},
		Logger:   slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Pool:     pool,
		Services: selection.services,
		Settings: settings,
	})
	if err != nil {
		return err
	}
	mux := http.NewServeMux()
	mux.Handle("/", server.Handler)
	standin.RegisterRoutes(mux, selection.status, printingMailer)
	server.Handler = mux

	listener, err := server.Listen()
	if err != nil {
		return err
	}
	fmt.Printf("Development server: http://%s\n%s", listener.Addr(), selection.description)
	return server.Serve(ctx, listener)
}
