// Command provider serves a simulated OpenAI-compatible server on loopback, and prints its base URL.
package main

import (
	"flag"
	"fmt"
	"log"
	"net"
	"net/http"
	"time"

	"quintet/server/test/provider"
)

func main() {
	var options provider.Options
	port := flag.Int("port", 0, "port on 127.0.0.1; 0 picks a free one")
	flag.DurationVar(&options.TranscriptionDelay, "transcription-delay", 300*time.Millisecond, "duration of a transcription")
	flag.DurationVar(&options.FirstTokenDelay, "first-token-delay", 350*time.Millisecond, "delay before a reply's first word")
	flag.DurationVar(&options.WordDelay, "word-delay", 20*time.Millisecond, "delay before each later word")
	flag.DurationVar(&options.SpeechDelay, "speech-delay", 200*time.Millisecond, "duration of a synthesis")
	flag.DurationVar(&options.AudioPerWord, "audio-per-word", 360*time.Millisecond, "length of the audio for one word")
	flag.BoolVar(&options.HasVision, "vision", false, "accept images")
	flag.Parse()

	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", *port))
	if err != nil {
		log.Fatal(err)
	}
	fmt.Printf("http://%s/v1\n", listener.Addr())
	log.Fatal(http.Serve(listener, provider.New(options)))
}
