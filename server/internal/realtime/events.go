package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"runtime/debug"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"quintet/server/api"
	"quintet/server/internal/apimap"
	"quintet/server/internal/apperror"
	"quintet/server/internal/huddle"
	"quintet/server/internal/live"
)

// eventHandler may return a worker, which starts after the acknowledgement.
type eventHandler[Payload any] func(ctx context.Context, payload Payload) (worker func(context.Context), err error)

func (c *connection) joinHuddle(ctx context.Context, event api.JoinHuddleEvent) (func(context.Context), error) {
	return c.server.Live.JoinHuddle(ctx, huddle.Ref{ID: event.HuddleID, UserID: c.session.UserID}, event.Epoch, c)
}

func (c *connection) reportPlayback(ctx context.Context, event api.PlaybackEvent) (func(context.Context), error) {
	ref, playback := c.parsePlayback(event)
	return nil, c.server.Live.ReportPlayback(ctx, ref, playback)
}

func (c *connection) interruptTurn(ctx context.Context, event api.PlaybackEvent) (func(context.Context), error) {
	ref, playback := c.parsePlayback(event)
	return nil, c.server.Live.InterruptTurn(ctx, ref, playback)
}

func (c *connection) parsePlayback(event api.PlaybackEvent) (huddle.Ref, live.Playback) {
	return huddle.Ref{ID: event.HuddleID, UserID: c.session.UserID}, live.Playback{
		Epoch:      event.Epoch,
		Position:   *apimap.ParsePosition(&event.PlaybackPosition),
		IsFinished: event.IsFinished != nil && *event.IsFinished,
	}
}

// handleEvent validates each event's payload against a schema of the OpenAPI document, calls
// handle, and acknowledges the event. socket.io runs one socket's handlers one at a time, in order.
func handleEvent[Payload any](c *connection, name, schemaName string, handle eventHandler[Payload]) {
	run := func(args []any) (worker func(context.Context), err error) {
		defer recoverError(&err)
		payload, err := decodePayload[Payload](schemaName, args)
		if err != nil {
			return nil, err
		}
		// A report that has arrived is stored also if the socket closes meanwhile.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(c.ctx), queryTimeout)
		defer cancel()
		return handle(ctx, payload)
	}
	_ = c.socket.On(name, func(args ...any) {
		worker, err := run(args)
		if apperror.IsInternal(err) {
			c.server.Logger.Error("socket event failed", "event", name, "error", err)
			err = apperror.New(apperror.Internal, "the server could not handle %s", name)
		}
		acknowledge(args, err)
		if worker != nil {
			c.startWorker(worker)
		}
	})
}

func decodePayload[Payload any](schemaName string, args []any) (payload Payload, err error) {
	document, err := api.LoadDocument()
	if err != nil {
		return payload, fmt.Errorf("load OpenAPI document: %w", err)
	}
	if len(args) > 0 && document.Components.Schemas[schemaName].Value.VisitJSON(args[0]) == nil {
		if encoded, err := json.Marshal(args[0]); err == nil && json.Unmarshal(encoded, &payload) == nil {
			return payload, nil
		}
	}
	return payload, apperror.New(apperror.InvalidRequest, "the payload does not match the schema %s", schemaName)
}

// acknowledge sends an EventAck if the client asked for one, which is then the last of args.
func acknowledge(args []any, err error) {
	if len(args) == 0 {
		return
	}
	send, hasAck := args[len(args)-1].(socket.Ack)
	if !hasAck {
		return
	}
	var ack api.EventAck
	if err != nil {
		ack.Error = &api.Error{Code: api.ErrorCode(apperror.GetCode(err)), Message: err.Error()}
	}
	send([]any{ack}, nil)
}

// recoverError, when deferred, turns a panic into *err.
func recoverError(err *error) {
	if value := recover(); value != nil {
		*err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
	}
}
