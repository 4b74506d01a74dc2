// Command quintet runs and administers the production server.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"syscall"
)

const usageExitStatus = 2

type command struct {
	name    string
	summary string
	run     func(ctx context.Context, args []string) error
}

var commands = []command{
	{"serve", "Apply pending migrations and run the server.", runServe},
	{"migrate", "Apply pending migrations and exit.", runMigrate},
	{"grant-credits", "Add credits to an account: grant-credits EMAIL CREDIT_COUNT [PAYMENT_ID]", runGrantCredits},
	{"check-services", "Try each configured service and say what is wrong.", runCheckServices},
	{"evaluate-panel", "Measure the configured model on built-in scenarios: evaluate-panel [--transcripts]", runEvaluatePanel},
}

func main() {
	name := ""
	if len(os.Args) > 1 {
		name = os.Args[1]
	}
	if slices.Contains([]string{"help", "-h", "--help"}, name) {
		printUsage(os.Stdout)
		return
	}
	index := slices.IndexFunc(commands, func(candidate command) bool { return candidate.name == name })
	if index < 0 {
		printUsage(os.Stderr)
		os.Exit(usageExitStatus)
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// With the default handlers back, a second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := commands[index].run(ctx, os.Args[2:]); err != nil {
		fmt.Fprintf(os.Stderr, "quintet %s failed:\n%v\n", name, err)
		os.Exit(1)
	}
}

func printUsage(output io.Writer) {
	fmt.Fprint(output, "Usage: quintet COMMAND\n\n")
	for _, command := range commands {
		fmt.Fprintf(output, "  %-16s%s\n", command.name, command.summary)
	}
	fmt.Fprint(output, "\nSettings are environment variables. See docs/operations.md.\n")
}

func rejectArguments(args []string) error {
	if len(args) > 0 {
		return fmt.Errorf("unexpected argument %q: settings are environment variables", args[0])
	}
	return nil
}
