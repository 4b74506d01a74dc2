package httpapi

import (
	"context"

	"quintet/server/api"
	"quintet/server/internal/panel"
)

// ListAdvisors implements GET /advisors.
func (h *Handlers) ListAdvisors(context.Context, api.ListAdvisorsRequestObject) (api.ListAdvisorsResponseObject, error) {
	var response api.ListAdvisors200JSONResponse
	for _, advisor := range panel.Advisors() {
		response.Advisors = append(response.Advisors, api.Advisor{
			ID: api.AdvisorID(advisor.ID), Name: advisor.Name, Stance: advisor.Stance, Order: advisor.Order,
		})
	}
	return response, nil
}

// GetPerspectives implements GET /huddles/{huddleId}/perspectives.
func (h *Handlers) GetPerspectives(
	ctx context.Context, request api.GetPerspectivesRequestObject,
) (api.GetPerspectivesResponseObject, error) {
	perspectives, err := h.Panel.GetPerspectives(ctx, getSession(ctx).UserID, request.HuddleID)
	if err != nil {
		return nil, err
	}
	summaries := make([]api.PerspectiveSummary, len(perspectives.Summaries))
	for index, summary := range perspectives.Summaries {
		summaries[index] = api.PerspectiveSummary{
			AdvisorID:   api.AdvisorID(summary.AdvisorID),
			Summary:     summary.Text,
			HasSpoken:   summary.HasSpoken,
			GeneratedAt: summary.GeneratedAt,
		}
	}
	return api.GetPerspectives200JSONResponse{
		Summaries:     summaries,
		Disagreements: formatPoints(perspectives.Disagreements),
		OpenQuestions: formatPoints(perspectives.OpenQuestions),
	}, nil
}

// RetryPerspectives implements POST /huddles/{huddleId}/perspectives.
func (h *Handlers) RetryPerspectives(
	ctx context.Context, request api.RetryPerspectivesRequestObject,
) (api.RetryPerspectivesResponseObject, error) {
	if err := h.Panel.RetrySummaries(ctx, getSession(ctx).UserID, request.HuddleID); err != nil {
		return nil, err
	}
	return api.RetryPerspectives204Response{}, nil
}

func formatPoints(points []panel.Point) []api.DiscussionPoint {
	converted := make([]api.DiscussionPoint, len(points))
	for index, point := range points {
		converted[index] = api.DiscussionPoint{Text: point.Text, TurnIds: point.TurnIDs}
		for _, advisorID := range point.AdvisorIDs {
			converted[index].AdvisorIds = append(converted[index].AdvisorIds, api.AdvisorID(advisorID))
		}
	}
	return converted
}
