package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"quintet/server/internal/app"
	"quintet/server/internal/clock"
	"quintet/server/internal/config"
	"quintet/server/internal/mail"
	"quintet/server/internal/postgres"
)

func runServe(ctx context.Context, args []string) error {
	environment := config.GetEnvironment()
	settings, settingsErr := config.LoadServer(environment)
	services, servicesErr := createServices(environment)
	if err := errors.Join(rejectArguments(args), settingsErr, servicesErr); err != nil {
		return err
	}
	tuneGarbageCollector()
	pool, err := postgres.Connect(ctx, settings.Database.URL, settings.Database.MaxConnectionCount)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}

	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(app.Options{Clock: clock.System{}, Logger: logger, Pool: pool, Services: services, Settings: settings})
	if err != nil {
		return err
	}
	listener, err := server.Listen()
	if err != nil {
		return err
	}
	logger.Info("serving", "address", listener.Addr().String(),
		"transcription", services.Transcriber != nil, "voice", services.VoiceSynth != nil, "purchases", services.PaymentVerifier != nil)
	return server.Serve(ctx, listener)
}

// createServices sets no PaymentVerifier, so no purchase is credited. A store release adds its own here.
func createServices(environment config.Environment) (app.Services, error) {
	settings, settingsErr := config.LoadServices(environment)
	services := app.NewServices(settings)
	mailSettings, mailErr := config.LoadMail(environment)
	if mailErr == nil {
		services.Mailer, mailErr = mail.New(mailSettings.SMTPURL, mailSettings.From)
	}
	return services, errors.Join(mailErr, settings.RequirePanelModel(), settingsErr)
}
