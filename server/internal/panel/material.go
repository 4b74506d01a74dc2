package panel

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"quintet/server/internal/attachment"
)

const (
	// materialShare is the divisor of the context that passages may fill.
	materialShare = 5
	// contextTokensPerImage allows one image in a context of 4,096 tokens.
	contextTokensPerImage = 4096
	maxImageCount         = 3
	bytesPerToken         = 3
	maxFileNameTokens     = 16
	minPassageTokens      = 32
)

// MaterialSelector finds the content of a huddle's attachments that is relevant to a turn.
type MaterialSelector interface {
	SelectMaterial(ctx context.Context, query attachment.MaterialQuery) (attachment.Material, error)
}

func (g *Generator) selectMaterial(ctx context.Context, discussion Discussion) (attachment.Material, error) {
	contextTokens := g.Model.GetContextTokens()
	query := attachment.MaterialQuery{
		HuddleID:     discussion.HuddleID,
		MaxTextBytes: contextTokens / materialShare * bytesPerToken,
	}
	query.Text, query.SharedAttachmentIDs = discussion.getLatestUserInput()
	if g.Model.SupportsVision(ctx) {
		query.MaxImageCount = min(contextTokens/contextTokensPerImage, maxImageCount)
	}
	selected, err := g.Materials.SelectMaterial(ctx, query)
	if err != nil {
		return attachment.Material{}, fmt.Errorf("select material: %w", err)
	}
	return selected, nil
}

// describeMaterial escapes selected for a prompt, and cuts its passages to passageBudget tokens.
func describeMaterial(selected attachment.Material, sharedIDs []uuid.UUID, passageBudget int) Material {
	var material Material
	for _, summary := range selected.Files {
		hasImage := slices.ContainsFunc(selected.Images, func(image attachment.Image) bool {
			return image.FileName == summary.FileName
		})
		file := File{
			Name:       quoteMaterial(summary.FileName, maxFileNameTokens),
			Kind:       summary.Kind,
			PageCount:  summary.PageCount,
			IsReadable: summary.HasText || hasImage,
		}
		material.Files = append(material.Files, file)
		material.HasUnreadableFile = material.HasUnreadableFile || !file.IsReadable
		// Of several files that were shared together, a readable one gives the advisor more to say.
		if slices.Contains(sharedIDs, summary.ID) && (material.SharedFile == nil || file.IsReadable) {
			material.SharedFile = &file
		}
	}

	for _, image := range selected.Images {
		name := quoteMaterial(image.FileName, maxFileNameTokens)
		if image.PageNumber > 0 {
			name = fmt.Sprintf("%s, page %d", name, image.PageNumber)
		}
		material.ImageNames = append(material.ImageNames, name)
	}

	for _, passage := range selected.Passages {
		passage.FileName = quoteMaterial(passage.FileName, maxFileNameTokens)
		passageBudget -= lineOverheadTokens + estimateTokens(passage.FileName)
		if passageBudget < minPassageTokens {
			break
		}
		passage.Text = quoteMaterial(passage.Text, passageBudget)
		passageBudget -= estimateTokens(passage.Text)
		material.Passages = append(material.Passages, passage)
	}
	return material
}
