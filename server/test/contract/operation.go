// Package contract generates a valid request for every operation of the OpenAPI document.
// Its tests send each one with wrong callers and wrong input.
package contract

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quintet/server/api"
	"quintet/server/test/testserver"
)

// The content types of request bodies.
const (
	JSONType      = "application/json"
	MultipartType = "multipart/form-data"
)

// Operation is one method of one path.
type Operation struct{ *routers.Route }

// ListOperations returns every operation in a stable order.
func ListOperations(t testserver.Reporter) (operations []Operation) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		item := document.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(item.Operations())) {
			route := &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: item.GetOperation(method)}
			operations = append(operations, Operation{route})
		}
	}
	return operations
}

// GetSecurityScheme returns "" for an operation that takes no token.
func (o Operation) GetSecurityScheme() string {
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

func (o Operation) RequiresToken() bool { return o.GetSecurityScheme() != "" }

func (o Operation) HasBody() bool { return o.Operation.RequestBody != nil }

func (o Operation) HasParameters() bool { return len(o.ListParameters()) > 0 }

func (o Operation) ListParameters() openapi3.Parameters {
	return slices.Concat(o.PathItem.Parameters, o.Operation.Parameters)
}

// ListResourceParameters returns the path parameters that name something a user owns.
func (o Operation) ListResourceParameters() (names []string) {
	for _, parameter := range o.ListParameters() {
		if parameter.Value.In == openapi3.ParameterInPath && parameter.Value.Schema.Value.Format == "uuid" {
			names = append(names, parameter.Value.Name)
		}
	}
	return names
}

func (o Operation) GetBodySchema() (contentType string, schema *openapi3.Schema) {
	if o.HasBody() {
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
