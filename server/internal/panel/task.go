package panel

// Task is the data of one prompt template.
type Task interface {
	// Kind names the template in the prompts directory.
	Kind() string
}
