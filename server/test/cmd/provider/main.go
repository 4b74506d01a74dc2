// Command provider serves a simulated OpenAI-compatible server on loopback, and prints its base URL.
package main

import (
	"flag"
	"fmt"
	"log"
	"net"
	"net/http"

	"quintet/server/test/provider"
)

func main() {
	options := provider.BenchmarkOptions
	port := flag.Int("port", 0, "port on 127.0.0.1; 0 picks a free one")
	flag.DurationVar(&options.TranscriptionDelay, "transcription-delay", options.TranscriptionDelay, "duration of a transcription")
	flag.DurationVar(&options.FirstTokenDelay, "first-token-delay", options.FirstTokenDelay, "delay before a reply's first word")
	flag.DurationVar(&options.WordDelay, "word-delay", options.WordDelay, "delay before each later word")
	flag.DurationVar(&options.SpeechDelay, "speech-delay", options.SpeechDelay, "duration of a synthesis")
	flag.DurationVar(&options.AudioPerWord, "audio-per-word", options.AudioPerWord, "length of the audio for one word")
	flag.BoolVar(&options.HasVision, "vision", false, "accept images")
	flag.Parse()

	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", *port))
	if err != nil {
		log.Fatal(err)
	}
	fmt.Printf("http://%s/v1\n", listener.Addr())
	log.Fatal(http.Serve(listener, provider.New(options)))
}
