// Package contract_test sends every operation of the OpenAPI document with wrong callers and wrong input.
package contract_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/testserver"
)

const (
	jsonType      = "application/json"
	multipartType = "multipart/form-data"
)

// operation is one method of one path.
type operation struct{ *routers.Route }

// forEachOperation runs a subtest for each selected operation. The subtests share one server.
func forEachOperation(t *testing.T, isSelected func(operation) bool, run func(*testing.T, *testserver.Server, operation)) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	server := testserver.New(t, testserver.Options{})
	selectedCount := 0
	for _, path := range document.Paths.InMatchingOrder() {
		item := document.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(item.Operations())) {
			op := operation{&routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: item.GetOperation(method)}}
			if isSelected(op) {
				selectedCount++
				t.Run(op.Operation.OperationID, func(t *testing.T) { run(t, server, op) })
			}
		}
	}
	require.NotZero(t, selectedCount)
}

// getSecurityScheme returns "" for an operation that takes no token.
func (o operation) getSecurityScheme() string {
	requirements := o.Spec.Security
	if o.Operation.Security != nil {
		requirements = *o.Operation.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			return scheme
		}
	}
	return ""
}

func (o operation) requiresToken() bool { return o.getSecurityScheme() != "" }

func (o operation) hasBody() bool { return o.Operation.RequestBody != nil }

func (o operation) hasParameters() bool { return len(o.listParameters()) > 0 }

func (o operation) listParameters() openapi3.Parameters {
	return slices.Concat(o.PathItem.Parameters, o.Operation.Parameters)
}

// listResourceParameters returns the path parameters that name something a user owns.
func (o operation) listResourceParameters() (names []string) {
	for _, parameter := range o.listParameters() {
		if parameter.Value.In == openapi3.ParameterInPath && parameter.Value.Schema.Value.Format == "uuid" {
			names = append(names, parameter.Value.Name)
		}
	}
	return names
}

func (o operation) getBodySchema() (contentType string, schema *openapi3.Schema) {
	if o.hasBody() {
		for contentType, content := range o.Operation.RequestBody.Value.Content {
			return contentType, content.Schema.Value
		}
	}
	return "", openapi3.NewObjectSchema()
}

// createExample returns a value that schema accepts. known holds values by property name.
func createExample(name string, schema *openapi3.Schema, known map[string]any) any {
	switch {
	case known[name] != nil:
		return known[name]
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Type.Is(openapi3.TypeString):
		return strings.Repeat("1", int(max(schema.MinLength, 1)))
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for propertyName, property := range schema.Properties {
			object[propertyName] = createExample(propertyName, property.Value, known)
		}
		return object
	default:
		return 1
	}
}
