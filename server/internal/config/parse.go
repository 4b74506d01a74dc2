package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// parse reads a settings struct. Its error has one line per invalid variable.
func parse[T any](environment Environment) (T, error) {
	var settings T
	err := env.ParseWithOptions(&settings, env.Options{Environment: environment})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return settings, err
	}
	var problems []error
	for _, problem := range aggregate.Errors {
		if empty, ok := errors.AsType[env.EmptyVarError](problem); ok {
			problem = fmt.Errorf("%s is not set", empty.Key)
		}
		// The library's message names the Go field instead of the variable.
		if malformed, ok := errors.AsType[env.ParseError](problem); ok {
			problem = fmt.Errorf("%s is invalid: %w", getVariableName(reflect.TypeFor[T](), malformed.Name), malformed.Err)
		}
		problems = append(problems, problem)
	}
	return settings, errors.Join(problems...)
}

func getVariableName(settings reflect.Type, fieldName string) string {
	for field := range settings.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		switch {
		case field.Name == fieldName:
			return name
		case name == "" && field.Type.Kind() == reflect.Struct:
			if nestedName := getVariableName(field.Type, fieldName); nestedName != "" {
				return nestedName
			}
		}
	}
	return ""
}
