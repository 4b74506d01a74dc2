package panel

import (
	"context"
	"fmt"

	"quintet/server/internal/huddle"
)

const (
	// notesShare is the divisor of the context that the rolling summary may fill.
	notesShare     = 12
	maxNotesTokens = 640
	// tokensPerWord converts the notes' budget into the word count that the model is asked for.
	tokensPerWord = 2
)

// findMemorySequence returns the last turn that should move into the rolling summary, or zero.
// That happens when the transcript fills three quarters of its budget, and it leaves a third:
// each new summary invalidates the server's prompt cache, so it takes a large block at once.
func findMemorySequence(turns []huddle.Turn, transcriptBudget int) int {
	lines := listLines(turns)
	tokenCount := estimateLineTokens(lines...)
	if tokenCount <= transcriptBudget*3/4 {
		return 0
	}
	sequence := 0
	for _, line := range lines[:findRecentIndex(lines)] {
		if tokenCount <= transcriptBudget/3 {
			break
		}
		tokenCount -= estimateLineTokens(line)
		sequence = line.Number
	}
	return sequence
}

// ExtendMemory returns the discussion's Memory extended up to throughSequence.
// It stops before a pending turn, which may yet be discarded.
func (g *Generator) ExtendMemory(ctx context.Context, discussion Discussion, throughSequence int) (Memory, error) {
	memory := discussion.Memory
	turnCount := 0
	for _, turn := range discussion.Turns {
		if turn.Sequence > throughSequence || turn.Status != huddle.TurnPlayed {
			break
		}
		memory.State, memory.ThroughSequence = memory.State.applyTurn(turn, discussion.Goal), turn.Sequence
		turnCount++
	}

	notesTokens := min(g.Model.GetContextTokens()/notesShare, maxNotesTokens)
	task := MemoryTask{Background: newBackground(discussion), MaxWordCount: notesTokens / tokensPerWord}
	for _, batch := range batchLines(listLines(discussion.Turns[:turnCount]), g.getFreeTokens(task)-notesTokens) {
		task.Lines = batch
		notes, err := g.writeText(ctx, task, 2*task.MaxWordCount)
		if err != nil {
			return Memory{}, fmt.Errorf("write rolling summary: %w", err)
		}
		task.Notes = shortenText(escapeMaterial(notes), notesTokens)
	}
	memory.Notes = task.Notes
	return memory, nil
}

// batchLines splits lines into batches of at most budget tokens. A longer line continues in the next batch.
func batchLines(lines []Line, budget int) [][]Line {
	var batches [][]Line
	freeTokens := 0
	for _, line := range lines {
		for tail := line.Text; tail != ""; {
			line.Text, tail = cutText(tail, budget-lineOverheadTokens)
			if estimateLineTokens(line) > freeTokens {
				batches, freeTokens = append(batches, nil), budget
			}
			batches[len(batches)-1] = append(batches[len(batches)-1], line)
			freeTokens -= estimateLineTokens(line)
		}
	}
	return batches
}
