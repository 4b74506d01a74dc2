package attachment_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/internal/attachment"
	"quintet/server/test/testfile"
)

const budgetBytes = 1500

func (h huddleFixture) findBestPassage(text string) attachment.Passage {
	passages := h.selectMaterial(attachment.MaterialQuery{Text: text, MaxTextBytes: budgetBytes}).Passages
	require.NotEmpty(h.t, passages)
	return passages[0]
}

func TestHuddleWithoutAttachmentsHasNoMaterial(t *testing.T) {
	require.Zero(t, newHuddle(t).selectMaterial(attachment.MaterialQuery{Text: "page 1", MaxTextBytes: budgetBytes}))
}

func TestFactOnPage180OutranksWordsThatAreOnEveryPage(t *testing.T) {
	huddle := newHuddle(t)
	pages := testfile.NewReportPages(200, 1)
	pages[179] = "The warehouse lease ends in March."
	huddle.attachFile("report.pdf", testfile.NewPDF(pages...))

	passage := huddle.findBestPassage("For the revenue and costs of the company in each region, what about our leases?")

	require.Equal(t, attachment.Passage{FileName: "report.pdf", PageNumber: 180, Text: pages[179]}, passage)
}

func TestSearchEndsAtTheLimitOfPassages(t *testing.T) {
	huddle := newHuddle(t)
	// Each paragraph is one passage, because two exceed the limit of a passage's size.
	paragraph := strings.Repeat("-", 360) + "\n\n"
	huddle.attachFile("log.txt", []byte(strings.Repeat(paragraph, attachment.MaxSearchedPassageCount-1)+"Lease "+paragraph+"Payroll "+paragraph))

	require.Contains(t, huddle.findBestPassage("lease").Text, "Lease")
	require.NotContains(t, huddle.findBestPassage("payroll").Text, "Payroll")
}

func TestMentionedPagePrecedesSearchResults(t *testing.T) {
	huddle := newHuddle(t)
	huddle.attachFile("deck.pdf", testfile.NewPDF("Pricing", "Team", "Market"))

	require.Equal(t, 3, huddle.findBestPassage("Does slide 3 support our pricing?").PageNumber)
}

func TestMentionedPageComesFromTheNamedFile(t *testing.T) {
	huddle := newHuddle(t)
	huddle.attachFile("Contract.pdf", testfile.NewPDF("Parties", "Term"))
	huddle.attachFile("Deck.pdf", testfile.NewPDF("Pricing", "Team"))

	require.Equal(t, "Term", huddle.findBestPassage("Read page 2 of the contract.").Text)
}

func TestSearchFindsAFactInAnyScript(t *testing.T) {
	huddle := newHuddle(t)
	filler := strings.Repeat("Nothing of note is in this paragraph. ", 15) + "\n\n"
	factsByQuestion := map[string]string{
		"Wie hoch sind die Umsatze?": "Unsere Umsätze steigen.",
		"Что с выручкой?":            "Выручка выросла вдвое.",
		"倉庫の契約はいつまで？":                "大阪の倉庫は三月に閉鎖します。",
		"仓库什么时候关闭？":                  "上海仓库将于三月关闭。",
		"매출은 어때요?":                   "매출이 두 배로 늘었습니다.",
		"ยอดขายเป็นอย่างไร":          "ปีนี้ยอดขายเพิ่มขึ้น",
		"ماذا عن المبيعات؟":          "ارتفعت المَبِيعَات هذا العام.",
		"बिक्री कैसी रही?":           "इस साल बिक्री बढ़ी।",
	}
	text := ""
	for _, fact := range factsByQuestion {
		text += filler + filler + fact + "\n\n"
	}
	huddle.attachFile("notes.txt", []byte(text))

	for question, fact := range factsByQuestion {
		require.Contains(t, huddle.findBestPassage(question).Text, fact, question)
	}
}

func TestSearchReadsOnlyItsOwnHuddle(t *testing.T) {
	huddle := newHuddle(t)
	huddle.attachFile("notes.txt", notes)
	addHuddle(t, huddle.server).attachFile("secret.txt", []byte("The acquisition closes on Monday."))

	material := huddle.selectMaterial(attachment.MaterialQuery{Text: "The acquisition?", MaxTextBytes: budgetBytes})

	require.Equal(t, []attachment.Passage{{FileName: "notes.txt", Text: string(notes)}}, material.Passages)
}

func TestQueryOperatorsInTheTextAreOrdinaryCharacters(t *testing.T) {
	huddle := newHuddle(t)
	huddle.attachFile("notes.txt", notes)

	require.Equal(t, string(notes), huddle.findBestPassage(`free' & !(users:* | \ <->`).Text)
}

func TestSharedDocumentFillsTheBudgetFromItsStart(t *testing.T) {
	huddle := newHuddle(t)
	report := huddle.attachFile("report.txt", []byte(strings.Join(testfile.NewReportPages(20, 5), "\n")))

	passages := huddle.selectMaterial(attachment.MaterialQuery{
		SharedAttachmentIDs: []uuid.UUID{report.ID}, MaxTextBytes: budgetBytes,
	}).Passages

	text := ""
	for _, passage := range passages {
		text += passage.Text
	}
	require.True(t, strings.HasPrefix(text, "Section 1 "))
	require.InDelta(t, budgetBytes-100, len(text), 100)
}

func TestImagesAreChosenByRelevance(t *testing.T) {
	huddle := newHuddle(t)
	funnel := huddle.attachFile("funnel.png", testfile.NewPNG(4, 4))
	huddle.attachFile("scan.pdf", testfile.NewPDF("", ""))
	huddle.attachFile("office.png", testfile.NewPNG(4, 4))
	huddle.attachFile("deck.pdf", testfile.NewPDF(testfile.NewReportPages(1, 1)[0], "", ""))

	for name, test := range map[string]struct {
		query    attachment.MaterialQuery
		expected attachment.Image
	}{
		"the newest":       {attachment.MaterialQuery{}, attachment.Image{FileName: "office.png"}},
		"a shared one":     {attachment.MaterialQuery{SharedAttachmentIDs: []uuid.UUID{funnel.ID}}, attachment.Image{FileName: "funnel.png"}},
		"a named scan":     {attachment.MaterialQuery{Text: "And the scan?"}, attachment.Image{FileName: "scan.pdf", PageNumber: 1}},
		"a mentioned page": {attachment.MaterialQuery{Text: "See slide 3."}, attachment.Image{FileName: "deck.pdf", PageNumber: 3}},
	} {
		test.query.MaxImageCount = 1
		images := huddle.selectMaterial(test.query).Images

		require.Len(t, images, 1, name)
		require.NotEmpty(t, images[0].Data, name)
		require.Equal(t, test.expected, attachment.Image{FileName: images[0].FileName, PageNumber: images[0].PageNumber}, name)
	}
}

func TestModelWithoutVisionGetsTheFileNameAndNoImage(t *testing.T) {
	huddle := newHuddle(t)
	sketch := huddle.attachFile("sketch.png", testfile.NewPNG(4, 4))

	material := huddle.selectMaterial(attachment.MaterialQuery{SharedAttachmentIDs: []uuid.UUID{sketch.ID}})

	require.Equal(t, attachment.Material{
		Files: []attachment.FileSummary{{ID: sketch.ID, FileName: "sketch.png", Kind: "image"}},
	}, material)
}
