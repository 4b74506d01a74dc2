package panel

import (
	"quintet/server/internal/attachment"
	"quintet/server/internal/huddle"
)

const (
	// minTurnReplyTokens holds 60 words in any script.
	minTurnReplyTokens = 200
	// maxReplyTokens leaves room for a model that reasons although it is asked not to.
	maxReplyTokens = 1024
	// minTranscriptTokens is kept for the latest lines however many files a huddle has.
	minTranscriptTokens = 400

	maxTopicTokens    = 180
	maxUserNameTokens = 16
	maxRoleTokens     = 16
	maxTargetTokens   = 64
	maxPointTokens    = 24
	maxPointCount     = 3

	turnTemperature   = 0.8
	scribeTemperature = 0.3
)

// newBackground returns a Background without lines.
func newBackground(discussion Discussion) Background {
	return Background{Topic: quoteMaterial(discussion.Topic, maxTopicTokens), Notes: discussion.Memory.Notes}
}

// newTurnTask returns a TurnTask without lines and material.
func newTurnTask(discussion Discussion, state State, plan turnPlan) TurnTask {
	task := TurnTask{
		Background:    newBackground(discussion),
		Goal:          discussion.Goal,
		UserName:      quoteMaterial(discussion.UserName, maxUserNameTokens),
		Candidates:    plan.candidates,
		Speaker:       plan.speaker,
		Intent:        plan.intent,
		Role:          quoteMaterial(state.RolePlay.Role, maxRoleTokens),
		IsDebrief:     state.Cues.RequestsDebrief,
		IsSensitive:   state.IsSensitive,
		IsLastInRound: plan.isLastInRound,
	}
	task.NeedsCare = state.NeedsCare
	if plan.target != nil {
		target := newLine(*plan.target)
		target.Text = truncateText(target.Text, maxTargetTokens)
		task.Target = &target
	}

	statements := filterTurns(discussion.Turns, func(turn huddle.Turn) bool {
		return isAdvisorStatement(turn) && (plan.target == nil || turn.ID != plan.target.ID)
	})
	task.PointsMade = shortenLines(listLines(statements[max(0, len(statements)-maxPointCount):]), maxPointTokens)
	return task
}

// buildTurnPrompt adds as much of the material and the transcript to task as contextTokens allows.
// It also returns the number of tokens that were available for the transcript.
func buildTurnPrompt(
	task TurnTask, discussion Discussion, selected attachment.Material, contextTokens int,
) (prompt Prompt, transcriptBudget int) {
	getFreeTokens := func() int {
		return contextTokens - minTurnReplyTokens - newTurnPrompt(task, selected.Images).EstimateTokens()
	}
	if len(selected.Files) > 0 {
		_, sharedIDs := discussion.getLatestUserInput()
		task.Material = describeMaterial(selected, sharedIDs, 0)
		if getFreeTokens() < minTranscriptTokens {
			task.PointsMade, task.Notes = nil, truncateText(task.Notes, excerptTokens)
		}
		passageBudget := min(contextTokens/materialShare, getFreeTokens()-minTranscriptTokens)
		task.Material = describeMaterial(selected, sharedIDs, passageBudget)
	}

	transcriptBudget = getFreeTokens()
	task.Excerpts, task.Lines = fitLines(listLines(discussion.Turns), transcriptBudget)
	return withReplyLimit(newTurnPrompt(task, selected.Images), contextTokens), transcriptBudget
}

func newTurnPrompt(task TurnTask, images []attachment.Image) Prompt {
	return Prompt{
		Task: task, System: panelSystemMessage, User: renderTask(task), Images: images,
		Temperature: turnTemperature, IsLive: true,
	}
}

func newScribePrompt(task Task) Prompt {
	return Prompt{Task: task, System: scribeSystemMessage, User: renderTask(task), Temperature: scribeTemperature}
}

// withReplyLimit gives the reply what the prompt leaves of contextTokens.
func withReplyLimit(prompt Prompt, contextTokens int) Prompt {
	prompt.MaxTokens = min(max(contextTokens-prompt.EstimateTokens(), minTurnReplyTokens), maxReplyTokens)
	return prompt
}
