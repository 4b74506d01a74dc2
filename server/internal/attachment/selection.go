package attachment

import "context"

// SelectMaterial returns the huddle's content that is relevant to query.
func (s *Service) SelectMaterial(_ context.Context, _ MaterialQuery) (Material, error) {
	return Material{}, nil
}
