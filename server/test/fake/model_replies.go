package fake

import (
	"fmt"

	"quintet/server/internal/huddle"
	"quintet/server/internal/panel"
)

// Each turn has two segments, and a third if it is about a shared file.
var fixedTurns = map[huddle.Speaker]string{
	huddle.Skeptic:    "That rests on one untested assumption. What would prove it wrong?",
	huddle.Builder:    "A small test would tell you more. What could you try by Friday?",
	huddle.Strategist: "Every choice here closes another door. Which one matters in three years?",
	huddle.Humanist:   "Somebody else carries the cost of this. Have you asked them?",
	huddle.Explorer:   "There may be a third option. What if you did the opposite?",
}

var fixedSummaries = map[huddle.Speaker]string{
	huddle.Skeptic:    "The plan rests on an untested assumption. The evidence so far could point either way.",
	huddle.Builder:    "A small test would cost a week. It would show what people do rather than what they say.",
	huddle.Strategist: "Each option closes a door. Speed now trades against position later.",
	huddle.Humanist:   "Other people carry part of the cost. Their view has not been heard yet.",
	huddle.Explorer:   "The choice may not be an either-or. The opposite approach is still unexplored.",
}

func getFixedReply(task panel.Task) string {
	switch task := task.(type) {
	case panel.TurnTask:
		return getFixedTurn(task)
	case panel.TitleTask:
		// A test can then find a huddle by its topic, whether or not the title job has run.
		return task.Topic
	case panel.SummaryTask:
		return fixedSummaries[task.Advisor.ID]
	case panel.PointsTask:
		return getFixedPoints(task.Lines)
	default:
		return "The advisors questioned the plan, and the user has not decided."
	}
}

func getFixedTurn(task panel.TurnTask) string {
	text := fixedTurns[task.Speaker.ID]
	switch file := task.Material.SharedFile; {
	case file == nil:
	case file.IsReadable:
		text = fmt.Sprintf("I looked at your %s %s. %s", file.Kind, file.Name, text)
	default:
		text = fmt.Sprintf("I cannot see your %s %s. %s", file.Kind, file.Name, text)
	}
	return task.Speaker.Name + "\n" + text
}

// getFixedPoints cites the first two advisor turns.
func getFixedPoints(lines []panel.Line) string {
	var numbers []int
	for _, line := range lines {
		if line.Speaker != huddle.User {
			numbers = append(numbers, line.Number)
		}
	}
	if len(numbers) < 2 {
		return "NONE"
	}
	return fmt.Sprintf("DISAGREEMENT [%d] [%d]: Whether to act now or learn more first.\nQUESTION [%[2]d]: What would change your mind?",
		numbers[0], numbers[1])
}
