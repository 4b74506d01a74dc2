// Command testserver runs the test server on a database of its own, with control routes under /test/.
// It prints its URL, and cleans up on SIGINT, on SIGTERM, or when its standard input closes.
package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"quintet/server/test/testserver"
)

func main() {
	options := testserver.Options{Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError}))}
	flag.BoolVar(&options.WithoutPurchases, "without-purchases", false, "run without a payment verifier")
	flag.BoolVar(&options.WithoutSpeech, "without-speech", false, "run without a transcriber and voices")
	flag.BoolVar(&options.WithoutVision, "without-vision", false, "run a model that takes no images")
	flag.StringVar(&options.WebDirectory, "web-directory", "", "serve this web build under /app/")
	flag.Parse()
	if err := runServer(options); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(options testserver.Options) error {
	// A write to the pipe of a parent that has died must not skip the clean-up.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		stop()
	}()

	return testserver.Run(ctx, options, func(server *testserver.Server) {
		registerControls(server, options)
		fmt.Println(server.URL)
		<-ctx.Done()
	})
}
