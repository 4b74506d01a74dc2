package main

import (
	"context"
	"errors"
	"os"

	"quintet/server/internal/app"
	"quintet/server/internal/config"
	"quintet/server/internal/mail"
	"quintet/server/internal/openaicompat"
	"quintet/server/internal/servicecheck"
)

func runCheckServices(ctx context.Context, args []string) error {
	settings, err := config.LoadServices(config.GetEnvironment())
	if err := errors.Join(rejectArguments(args), err); err != nil {
		return err
	}
	services := app.NewServices(settings)
	model, _ := services.PanelModel.(*openaicompat.PanelModel)
	return servicecheck.Run(ctx, os.Stdout,
		servicecheck.Check{Name: "PostgreSQL", Run: checkDatabase},
		servicecheck.Check{Name: "Mail", Run: checkMail},
		servicecheck.NewModelCheck(model),
		servicecheck.NewVoiceCheck(services.VoiceSynth),
		servicecheck.NewTranscriberCheck(services.Transcriber, services.VoiceSynth),
	)
}

func checkDatabase(ctx context.Context) (string, error) {
	if os.Getenv("DATABASE_URL") == "" {
		return "", servicecheck.NewAbsentError("DATABASE_URL")
	}
	pool, err := connectDatabase(ctx)
	if err != nil {
		return "", err
	}
	pool.Close()
	return "connected", nil
}

func checkMail(ctx context.Context) (string, error) {
	if os.Getenv("SMTP_URL") == "" {
		return "", servicecheck.NewAbsentError("SMTP_URL")
	}
	settings, err := config.LoadMail(config.GetEnvironment())
	if err != nil {
		return "", err
	}
	mailer, err := mail.New(settings.SMTPURL, settings.From)
	if err != nil {
		return "", err
	}
	return "connected, no message sent", mailer.CheckConnection(ctx)
}
