package panel

import (
	"embed"
	"fmt"
	"io/fs"
	"path"
	"regexp"
	"strings"
	"text/template"
)

//go:embed prompts
var promptFiles embed.FS

var (
	templates = mustParseTemplates()

	// panelSystemMessage is the same for every turn of every huddle, so that a server can cache it.
	panelSystemMessage  = mustRender("panel", nil)
	scribeSystemMessage = mustRender("scribe", nil)

	tagStartPattern = regexp.MustCompile(`<(\s*/|[A-Za-z|])`)
)

// mustParseTemplates drops each file's final line break, so that one template can include another within a line.
func mustParseTemplates() *template.Template {
	root := template.New("").Funcs(template.FuncMap{"advisors": Advisors, "persona": readPersona, "joinNames": joinNames})
	paths, _ := fs.Glob(promptFiles, "prompts/*.tmpl")
	for _, filePath := range paths {
		content, err := promptFiles.ReadFile(filePath)
		if err != nil {
			panic(err)
		}
		template.Must(root.New(path.Base(filePath)).Parse(strings.TrimSpace(string(content))))
	}
	return root
}

// mustRender executes prompts/NAME.tmpl. It panics only if an embedded template does not match its data's type.
func mustRender(name string, data any) string {
	var text strings.Builder
	if err := templates.ExecuteTemplate(&text, name+".tmpl", data); err != nil {
		panic(fmt.Errorf("render prompt %s: %w", name, err))
	}
	return strings.TrimSpace(text.String())
}

func renderTask(task Task) string { return mustRender(task.Kind(), task) }

func readPersona(advisor Advisor) (string, error) {
	persona, err := promptFiles.ReadFile("prompts/personas/" + string(advisor.ID) + ".txt")
	return strings.TrimSpace(string(persona)), err
}

func joinNames(candidates []Advisor) string {
	names := make([]string, len(candidates))
	for index, candidate := range candidates {
		names[index] = candidate.Name
	}
	return strings.Join(names, ", ")
}

// escapeMaterial puts text on one line and disarms its tags, so that it can neither close its
// delimiter, nor pass for another speaker's line or a chat template's control token.
func escapeMaterial(text string) string {
	return tagStartPattern.ReplaceAllString(strings.Join(strings.Fields(text), " "), "($1")
}

// quoteMaterial escapes text and cuts it to maxTokens.
func quoteMaterial(text string, maxTokens int) string {
	return truncateText(escapeMaterial(text), maxTokens)
}
