package main

import (
	"fmt"

	"quintet/server/dev/scripted"
	"quintet/server/dev/standin"
	"quintet/server/internal/app"
	"quintet/server/internal/config"
	"quintet/server/internal/mail"
)

type serviceSelection struct {
	services    app.Services
	status      standin.Status
	description string
}

const descriptionFormat = `  Panel:         %s
  Transcription: %s
  Voices:        %s
  Mail:          %s
  Payments:      stand-in, accepts test payments
`

// selectServices uses the real adapter of each service whose URL is set.
func selectServices(environment config.Environment, printingMailer *standin.Mailer) (serviceSelection, error) {
	settings, err := config.LoadServices(environment)
	if err != nil {
		return serviceSelection{}, err
	}
	services := app.NewServices(settings)
	services.PaymentVerifier = standin.PaymentVerifier{}
	status := standin.Status{IsMailPrinted: environment["SMTP_URL"] == "", IsPanelScripted: services.PanelModel == nil}
	panelLabel, transcriptionLabel, voiceLabel, mailLabel := "real", "real", "real", "real"

	if status.IsPanelScripted {
		services.PanelModel, panelLabel = scripted.NewPanelModel(), "scripted stand-in (set PANEL_MODEL_URL for a language model)"
	}
	if services.Transcriber == nil {
		transcriptionLabel = "off (set TRANSCRIBER_URL, or install pocketsphinx and ffmpeg)"
		if transcriber := (standin.PocketSphinx{}); transcriber.IsInstalled() {
			services.Transcriber, transcriptionLabel = transcriber, "pocketsphinx stand-in, often wrong (set TRANSCRIBER_URL)"
		}
	}
	if services.VoiceSynth == nil {
		voiceLabel = "off (set VOICE_SYNTH_URL, or install flite)"
		if synth := (standin.Flite{}); synth.IsInstalled() {
			services.VoiceSynth, voiceLabel = synth, "flite stand-in (set VOICE_SYNTH_URL)"
		}
	}
	if status.IsMailPrinted {
		services.Mailer, mailLabel = printingMailer, "stand-in, prints the codes here (set SMTP_URL)"
	} else if services.Mailer, err = mail.New(environment["SMTP_URL"], environment["MAIL_FROM"]); err != nil {
		return serviceSelection{}, err
	}

	description := fmt.Sprintf(descriptionFormat, panelLabel, transcriptionLabel, voiceLabel, mailLabel)
	return serviceSelection{services: services, status: status, description: description}, nil
}
