package main

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"time"

	"quintet/server/dev/standin"
	"quintet/server/internal/panel"
	"quintet/server/test/testserver"
)

type serviceSwitches struct {
	Purchases, Speech, Vision bool
}

type serviceFailures struct {
	Model, Transcriber, Voice bool
}

type modelRequest struct {
	Kind   string       `json:"kind"`
	System string       `json:"system"`
	User   string       `json:"user"`
	Images []modelImage `json:"images"`
}

type modelImage struct {
	MIMEType string `json:"mimeType"`
	Data     []byte `json:"base64"`
}

type controls struct {
	mutex        sync.Mutex
	server       *testserver.Server
	options      testserver.Options
	releaseModel func()
}

// registerControls adds the routes that test/testServer.ts calls.
func registerControls(server *testserver.Server, options testserver.Options) {
	c := &controls{server: server, options: options, releaseModel: func() {}}
	addControl(c, "clock", func(milliseconds int) error {
		return server.AdvanceClock(context.Background(), time.Duration(milliseconds)*time.Millisecond)
	})
	addControl(c, "faults", func(faults []testserver.Fault) error {
		server.Faults.Set(faults...)
		return nil
	})
	addControl(c, "transcripts", func(texts []string) error {
		server.Transcriber.QueueTexts(texts...)
		return nil
	})
	addControl(c, "audio-duration", func(milliseconds int) error {
		server.VoiceSynth.SetDuration(time.Duration(milliseconds) * time.Millisecond)
		return nil
	})
	addControl(c, "failures", c.setFailures)
	addControl(c, "model-hold", c.setModelHold)
	addControl(c, "services", c.setServices)

	server.Routes.HandleFunc("GET /test/model-requests", func(w http.ResponseWriter, _ *http.Request) {
		standin.WriteJSON(w, http.StatusOK, toModelRequests(server.Model.GetPrompts()))
	})
	server.Routes.HandleFunc("GET /test/voice-requests", func(w http.ResponseWriter, _ *http.Request) {
		standin.WriteJSON(w, http.StatusOK, server.VoiceSynth.GetRequests())
	})
}

// addControl serves POST /test/<name> with the JSON body {"value": T}.
func addControl[T any](c *controls, name string, apply func(value T) error) {
	c.server.Routes.HandleFunc("POST /test/"+name, func(w http.ResponseWriter, r *http.Request) {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		var body struct{ Value T }
		err := json.NewDecoder(r.Body).Decode(&body)
		if err == nil {
			err = apply(body.Value)
		}
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
		}
	})
}

func (c *controls) setFailures(failures serviceFailures) error {
	errorIf := map[bool]error{true: errors.New("injected failure")}
	c.server.Model.SetFailure(errorIf[failures.Model])
	c.server.Transcriber.SetFailure(errorIf[failures.Transcriber])
	c.server.VoiceSynth.SetFailure(errorIf[failures.Voice])
	return nil
}

func (c *controls) setModelHold(isHeld bool) error {
	c.releaseModel()
	if isHeld {
		c.releaseModel = c.server.Model.Hold()
	}
	return nil
}

func (c *controls) setServices(services serviceSwitches) error {
	previous := c.options
	c.options.WithoutPurchases, c.options.WithoutSpeech, c.options.WithoutVision = !services.Purchases, !services.Speech, !services.Vision
	if c.options == previous {
		return nil
	}
	return c.server.Restart(c.options)
}

func toModelRequests(prompts []panel.Prompt) []modelRequest {
	requests := make([]modelRequest, len(prompts))
	for index, prompt := range prompts {
		images := make([]modelImage, len(prompt.Images))
		for imageIndex, image := range prompt.Images {
			images[imageIndex] = modelImage{MIMEType: image.MIMEType, Data: image.Data}
		}
		requests[index] = modelRequest{Kind: prompt.Task.Kind(), System: prompt.System, User: prompt.User, Images: images}
	}
	return requests
}
