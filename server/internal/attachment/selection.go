package attachment

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"quintet/server/internal/attachment/picture"
)

const (
	// minTruncatedPassageBytes is the shortest part of a passage that is worth its tokens.
	minTruncatedPassageBytes = 120
	// renderTimeout limits how long an advisor turn waits for PDF pages.
	renderTimeout = 10 * time.Second
)

// selection is a MaterialQuery, parsed.
type selection struct {
	// files holds the shared ones, then those that the text names, then the others, each newest first.
	files       []Attachment
	sharedIDs   []uuid.UUID
	terms       []string
	pageNumbers []int
}

// SelectMaterial returns the huddle's content that is relevant to query.
func (s *Service) SelectMaterial(ctx context.Context, query MaterialQuery) (Material, error) {
	files, err := listAttachments(ctx, s.pool, query.HuddleID)
	if err != nil || len(files) == 0 {
		return Material{}, err
	}
	var material Material
	for _, file := range files {
		material.Files = append(material.Files, FileSummary{
			ID: file.ID, FileName: file.FileName, Kind: string(file.Kind), PageCount: file.PageCount, HasText: file.HasText,
		})
	}

	parsed := parseQuery(query, files)
	candidates, err := s.listCandidatePassages(ctx, parsed)
	if err != nil {
		return Material{}, err
	}
	material.Passages = fitPassages(candidates, files, query.MaxTextBytes)
	material.Images = s.loadImages(ctx, listCandidateImages(parsed), query.MaxImageCount)
	return material, nil
}

func parseQuery(query MaterialQuery, files []Attachment) selection {
	parsed := selection{terms: listSearchTerms(query.Text), pageNumbers: listMentionedPages(query.Text)}
	var shared, mentioned, others []Attachment
	for _, file := range slices.Backward(files) {
		switch {
		case slices.Contains(query.SharedAttachmentIDs, file.ID):
			shared = append(shared, file)
			parsed.sharedIDs = append(parsed.sharedIDs, file.ID)
		case isFileMentioned(file, parsed.terms):
			mentioned = append(mentioned, file)
		default:
			others = append(others, file)
		}
	}
	parsed.files = slices.Concat(shared, mentioned, others)
	return parsed
}

// listCandidatePassages returns passages by priority. A passage can occur more than once.
func (s *Service) listCandidatePassages(ctx context.Context, parsed selection) ([]storedPassage, error) {
	var documentIDs []uuid.UUID
	for _, file := range parsed.files {
		if file.HasText {
			documentIDs = append(documentIDs, file.ID)
		}
	}
	if len(documentIDs) == 0 {
		return nil, nil
	}
	mentionedPages, err := listPagePassages(ctx, s.pool, documentIDs, parsed.pageNumbers)
	if err != nil {
		return nil, err
	}
	sharedOpenings, err := listOpeningPassages(ctx, s.pool, parsed.sharedIDs, maxCandidateCount)
	if err != nil {
		return nil, err
	}
	matches, err := searchPassages(ctx, s.pool, documentIDs, parsed.terms)
	if err != nil {
		return nil, err
	}
	// A question such as "What do you think of it?" matches nothing.
	openings, err := listOpeningPassages(ctx, s.pool, documentIDs, 2)
	if err != nil {
		return nil, err
	}
	sharedFirstPassages := slices.DeleteFunc(slices.Clone(sharedOpenings), func(passage storedPassage) bool {
		return passage.PassageIndex > 0
	})
	// The best match precedes the shared files, so that a small budget still answers a question about them.
	bestMatch := matches[:min(1, len(matches))]
	return slices.Concat(mentionedPages, bestMatch, sharedFirstPassages, matches, sharedOpenings, openings), nil
}

func fitPassages(candidates []storedPassage, files []Attachment, remainingBytes int) []Passage {
	var passages []Passage
	for index, candidate := range candidates {
		if slices.Contains(candidates[:index], candidate) {
			continue
		}
		if len(candidate.Text) > remainingBytes && remainingBytes < minTruncatedPassageBytes {
			break
		}
		file, _ := findAttachment(files, candidate.AttachmentID)
		text := truncateText(candidate.Text, remainingBytes)
		passages = append(passages, Passage{FileName: file.FileName, PageNumber: candidate.PageNumber, Text: text})
		remainingBytes -= len(text)
	}
	return passages
}

// imageSource is a picture, whose pageNumber is zero, or a PDF page.
type imageSource struct {
	file       Attachment
	pageNumber int
}

// listCandidateImages returns the mentioned pages that need vision, then the files' other images.
func listCandidateImages(parsed selection) []imageSource {
	var mentioned, others []imageSource
	for _, file := range parsed.files {
		if file.Kind != KindDocument {
			others = append(others, imageSource{file: file})
		}
		// A deck's picture slides are not worth their tokens in every turn, but a scan has nothing else.
		isScan := len(file.ImagePageNumbers) == file.PageCount
		for _, pageNumber := range file.ImagePageNumbers {
			if slices.Contains(parsed.pageNumbers, pageNumber) {
				mentioned = append(mentioned, imageSource{file, pageNumber})
			} else if isScan || slices.Contains(parsed.sharedIDs, file.ID) {
				others = append(others, imageSource{file, pageNumber})
			}
		}
	}
	return append(mentioned, others...)
}

// loadImages leaves out an image that fails, so that the huddle goes on.
func (s *Service) loadImages(ctx context.Context, sources []imageSource, maxImageCount int) []Image {
	ctx, cancel := context.WithTimeout(ctx, renderTimeout)
	defer cancel()
	var images []Image
	for _, source := range sources[:min(maxImageCount, len(sources))] {
		data, err := s.GetPreview(ctx, source.file, max(source.pageNumber, 1), modelInput)
		if err != nil {
			s.logger.WarnContext(ctx, "image is left out of the prompt", "attachmentId", source.file.ID, "error", err)
			continue
		}
		images = append(images, Image{
			FileName: source.file.FileName, PageNumber: source.pageNumber, MIMEType: picture.JPEG, Data: data,
		})
	}
	return images
}
